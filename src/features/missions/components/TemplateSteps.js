import { Caption } from '../../../components/AppText';
import { BulletList } from '../../../components/BulletList';
import { describeGoal } from '../goalText';

export const TemplateSteps = ({ template: { steps, goal } }) => (
  <>
    <BulletList items={steps} icon="arrow-forward" />
    {goal && <Caption>{describeGoal(goal)}</Caption>}
  </>
);
