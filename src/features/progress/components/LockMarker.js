import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

/** Stands where a chart's older periods would be. */
export const LockMarker = () => {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label="Older weeks are locked"
      style={[styles.marker, { borderColor: colors.border }]}
    >
      <Icon name="lock-closed" size={14} color="mutedText" />
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    justifyContent: 'center',
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
});
