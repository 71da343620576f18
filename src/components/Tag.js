import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONES } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';

export const Tag = ({ label, tone = 'neutral' }) => {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      <AppText variant="tag" color={content} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.full,
  },
});
