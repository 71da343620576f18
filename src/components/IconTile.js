import { StyleSheet, View } from 'react-native';
import { SIZE, TONES } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { Icon } from './Icon';

export const IconTile = ({
  icon,
  tone = 'accent',
  size = SIZE.touchTarget,
}) => {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={size / 2} color={content} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
