import { Switch } from 'react-native';
import { useColors } from '../hooks/useColors';
import { ListRow } from './ListRow';

export const SwitchRow = ({ isOn, isDisabled, onChange, ...rowProps }) => {
  const colors = useColors();
  return (
    <ListRow
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.control, true: colors.primaryFill }}
          thumbColor={colors.onBrand}
        />
      }
      {...rowProps}
    />
  );
};
