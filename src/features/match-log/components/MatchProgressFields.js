import { useController, useWatch } from 'react-hook-form';
import { AppText, Caption } from '../../../components/AppText';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Column } from '../../../components/Layout';
import {
  getStageDefinition,
  STAGE_LABELS,
  STAGE_OPTIONS,
} from '../../../text/stageText';
import { DaysAgoStepper } from './DaysAgoStepper';

/** `latestStepDaysAgo` is null until it is edited, and follows the match day. */
export const MatchProgressFields = ({ control }) => {
  const isInbound = useWatch({ control, name: 'isInbound' });
  const { field: stage } = useController({ control, name: 'stage' });
  const { field: matched } = useController({ control, name: 'matchedDaysAgo' });
  const { field: latestStep } = useController({
    control,
    name: 'latestStepDaysAgo',
  });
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
          value={Math.min(latestStep.value ?? matched.value, matched.value)}
          max={matched.value}
          maxMessage="That would be before you matched. Change the match day first."
          onChange={latestStep.onChange}
        />
      )}
    </Column>
  );
};
