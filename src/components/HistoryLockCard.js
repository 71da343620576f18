import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { GradientFill } from './GradientFill';
import { ListRow } from './ListRow';

const TITLE = 'Unlock older weeks with Pro';

/** `caption` says what is locked. */
export const HistoryLockCard = ({ caption }) => {
  const navigation = useNavigation();
  return (
    <Card
      aria-label={TITLE}
      accessibilityHint={caption}
      onPress={() => navigation.navigate('Paywall', { reason: 'history' })}
      style={styles.card}
    >
      <GradientFill name="lockGradient" direction="horizontal" />
      <ListRow
        icon="lock-closed"
        iconTone="solid"
        title={TITLE}
        caption={caption}
        hasChevron
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
