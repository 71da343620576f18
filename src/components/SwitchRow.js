import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { ListRow } from './ListRow';

/** A row that is one switch, so its label is part of the touch target. */
export const SwitchRow = ({ isOn, onChange, ...rowProps }) => {
  const colors = useColors();
  const trackColor = isOn ? colors.primaryFill : colors.control;
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: trackColor },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.onBrand }]} />
        </View>
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.full },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.full },
});
