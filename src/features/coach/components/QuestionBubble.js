import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

export const QuestionBubble = ({ question }) => {
  const colors = useColors();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.accent }]}>
      <AppText color="background">{question}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACE.xs,
  },
});
