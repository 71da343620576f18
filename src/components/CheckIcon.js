import { Icon } from './Icon';

export const CheckIcon = ({ isChecked, color }) => (
  <Icon
    name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
    size={24}
    color={isChecked ? color : 'control'}
  />
);
