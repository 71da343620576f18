import { useState } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useColors } from '../hooks/useColors';
import { ListRow } from './ListRow';

/** When `onChange` returns a promise, the switch shows the new value until that settles. */
export const SwitchRow = ({ isOn, isDisabled, onChange, ...rowProps }) => {
  const colors = useColors();
  // React Native moves the thumb back unless the next render has the new value.
  const [pendingValue, setPendingValue] = useState(null);

  const changeValue = async value => {
    setPendingValue(value);
    try {
      await onChange(value);
    } finally {
      setPendingValue(null);
    }
  };

  return (
    <ListRow
      trailing={
        <Switch
          // Unlike `View`, `Switch` does not translate `aria-label` for a phone.
          accessibilityLabel={rowProps.title}
          value={pendingValue ?? isOn}
          disabled={isDisabled}
          onValueChange={changeValue}
          trackColor={{ false: colors.control, true: colors.primaryFill }}
          thumbColor={colors.onBrand}
          style={styles.switch}
        />
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  // On iOS, `Switch` defaults to `alignSelf: 'flex-start'`.
  switch: { alignSelf: 'center' },
});
