import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { CheckIcon } from '../../../components/CheckIcon';
import { Row } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { listMissionSteps } from '../../../domain/missions/missionGoal';
import { useMissionStore, useSnackbarStore } from '../../../store/storeHooks';

const StepRow = ({ step: { text, isChecked }, ...rowProps }) => (
  <Row gap="sm" {...rowProps}>
    <CheckIcon isChecked={isChecked} color="success" />
    <AppText color={isChecked ? 'mutedText' : 'text'} isFlexible>
      {text}
    </AppText>
  </Row>
);

/** A step that the log has checked cannot be unchecked. */
const StepCheckbox = ({ step, onPress }) =>
  step.isLogged ? (
    <StepRow
      step={step}
      accessible
      role="checkbox"
      aria-checked
      aria-disabled
    />
  ) : (
    <Tappable role="checkbox" aria-checked={step.isChecked} onPress={onPress}>
      <StepRow step={step} />
    </Tappable>
  );

/**
 * Collapsed, it shows the next step until the goal is reached, and any that the log
 * has checked. A step that he has just tapped stays too, so he can tap it again.
 */
export const MissionSteps = ({ mission, goalProgress, isExpanded }) => {
  const toggleStep = useMissionStore(state => state.toggleStep);
  const showError = useSnackbarStore(state => state.showError);
  const [tappedIndexes, setTappedIndexes] = useState([]);
  const steps = listMissionSteps(mission, goalProgress);
  const nextStep = goalProgress?.isReached
    ? null
    : steps.find(step => !step.isChecked);

  const isVisible = step =>
    isExpanded ||
    step === nextStep ||
    step.isLogged ||
    tappedIndexes.includes(step.index);

  const pressStep = ({ index }) => {
    setTappedIndexes([...tappedIndexes, index]);
    toggleStep(mission.id, index).catch(showError);
  };

  return steps
    .filter(isVisible)
    .map(step => (
      <StepCheckbox
        key={step.index}
        step={step}
        onPress={() => pressStep(step)}
      />
    ));
};
