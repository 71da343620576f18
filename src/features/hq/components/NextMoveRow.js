import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { MatchAvatar } from '../../../components/MatchAvatar';
import { MatchStatusTag } from '../../../components/MatchStatusTag';
import { Tappable } from '../../../components/Tappable';
import { SPACE, TEXT_STYLES } from '../../../constants/theme';
import { isClosed } from '../../../domain/matches/match';
import { useNow } from '../../../store/storeHooks';
import { describeMatch } from '../../../text/describeMatch';
import { describeNextMove } from '../../../text/describeNextMove';
import { AdvanceButton } from '../../match-log/components/AdvanceButton';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';

export const NextMoveRow = ({ match, onAdvance }) => {
  const navigation = useNavigation();
  const now = useNow();
  const isCompact = useIsCompactWindow();
  return (
    <Row gap="sm">
      <Tappable
        onPress={() =>
          navigation.navigate('MatchDetail', { matchId: match.id })
        }
        style={styles.summary}
      >
        {!isCompact && <MatchAvatar match={match} />}
        <Column isFlexible>
          <AppText variant="strong" numberOfLines={1}>
            {match.nickname}
          </AppText>
          <Caption>
            {describeNextMove(match, now) ?? describeMatch(match, now)}
          </Caption>
        </Column>
      </Tappable>
      {isClosed(match) ? (
        <MatchStatusTag match={match} now={now} />
      ) : (
        <AdvanceButton match={match} onPress={() => onAdvance(match.id)} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    // Room for two lines of guidance, so a tap does not change the row's height.
    minHeight:
      TEXT_STYLES.strong.lineHeight + 2 * TEXT_STYLES.caption.lineHeight,
  },
});
