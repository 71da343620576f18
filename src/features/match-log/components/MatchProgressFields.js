import { useController, useWatch } from 'react-hook-form';
import { AppText, Caption } from '../../../components/AppText';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Column } from '../../../components/Layout';
import {
  getStageDefinition,
  STAGE_LABELS,
  STAGE_OPTIONS,
} from '../../../text/stageText';
import { DaysAgoStepper, MAX_DAYS_AGO } from './DaysAgoStepper';

/** The latest step follows the match day unless `hasOwnStepDay`. A day is null while its text is invalid. */
export const MatchProgressFields = ({ control }) => {
  const isInbound = useWatch({ control, name: 'isInbound' });
  const { field: stage } = useController({ control, name: 'stage' });
  const { field: matched } = useController({ control, name: 'matchedDaysAgo' });
  const { field: latestStep } = useController({
    control,
    name: 'latestStepDaysAgo',
  });
  const { field: hasOwnStepDay } = useController({
    control,
    name: 'hasOwnStepDay',
  });
  const maxStepDaysAgo = matched.value ?? MAX_DAYS_AGO;
  const ownStepDaysAgo =
    latestStep.value && Math.min(latestStep.value, maxStepDaysAgo);

  const changeStepDay = daysAgo => {
    hasOwnStepDay.onChange(daysAgo !== maxStepDaysAgo);
    latestStep.onChange(daysAgo);
  };

  return (
    <Column gap="sm">
      <AppText variant="strong">How far along is it?</AppText>
      <ChoiceGroup
        label="How far along is it?"
        options={STAGE_OPTIONS}
        value={stage.value}
        onChange={stage.onChange}
      />
      <Caption>
        {STAGE_LABELS[stage.value]}:{' '}
        {getStageDefinition(stage.value, { isInbound })}
      </Caption>
      <DaysAgoStepper
        label="Matched"
        value={matched.value}
        onChange={matched.onChange}
      />
      {stage.value !== 'matched' && (
        <DaysAgoStepper
          label={STAGE_LABELS[stage.value]}
          value={hasOwnStepDay.value ? ownStepDaysAgo : matched.value ?? 0}
          max={maxStepDaysAgo}
          maxMessage="That would be before you matched. Change the match day first."
          onChange={changeStepDay}
        />
      )}
    </Column>
  );
};
