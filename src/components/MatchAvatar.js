import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { RADIUS, SIZE, TONES } from '../constants/theme';
import { isEnded } from '../domain/matches/match';
import { useColors } from '../hooks/useColors';

const INITIAL_TONES = ['accent', 'primary'];

/** Returns the first letter or digit, or without one the first code point. */
const getInitial = nickname => {
  const [initial] = nickname.match(/[\p{L}\p{N}]/u) ?? nickname;
  return initial.toUpperCase();
};

export const MatchAvatar = ({ match, isLarge = false }) => {
  const colors = useColors();
  const initial = getInitial(match.nickname);
  const tone = isEnded(match)
    ? 'neutral'
    : INITIAL_TONES[initial.codePointAt(0) % INITIAL_TONES.length];
  const { fill, content } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isLarge && styles.large,
        { backgroundColor: colors[fill] },
      ]}
    >
      <AppText
        variant={isLarge ? 'title' : 'heading'}
        color={content}
        allowFontScaling={false}
      >
        {initial}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  large: { width: 64, height: 64 },
});
