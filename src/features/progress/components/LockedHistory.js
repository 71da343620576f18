import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { GradientFill } from '../../../components/GradientFill';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { RADIUS, SPACE } from '../../../constants/theme';

export const LockedHistory = () => {
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label="Unlock older weeks with Pro"
      onPress={() => navigation.navigate('Paywall', { reason: 'history' })}
      style={styles.overlay}
    >
      <GradientFill name="lockGradient" direction="horizontal" />
      <Icon name="lock-closed" size={18} color="primaryText" />
      <AppText
        variant="captionStrong"
        color="primaryText"
        maxFontSizeMultiplier={1.3}
      >
        Older
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  overlay: {
    width: 64,
    alignItems: 'center',
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
});
