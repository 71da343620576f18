import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { MatchAvatar } from '../../../components/MatchAvatar';
import { TEXT_STYLES } from '../../../constants/theme';
import {
  getMatchStatus,
  hasUpcomingDate,
} from '../../../domain/matches/matchStatus';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { describeMatch } from '../../../text/describeMatch';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { StageMeter } from './StageMeter';

const UPCOMING_DATE_TEXT = { variant: 'captionStrong', color: 'success' };

/** At normal size each text is one line, so a tap never changes the row's height. */
export const LogRowSummary = ({ match, now }) => {
  const isCompact = useIsCompactWindow();
  const captionLineCount = useHasLargeText() ? 2 : 1;
  return (
    <Row>
      {!isCompact && <MatchAvatar match={match} />}
      <Column isFlexible>
        <AppText variant="button" numberOfLines={1}>
          {match.nickname}
        </AppText>
        <Caption
          numberOfLines={captionLineCount}
          {...(hasUpcomingDate(match, now) && UPCOMING_DATE_TEXT)}
        >
          {describeMatch(match, now)}
        </Caption>
        <Row gap="sm" style={styles.meterRow}>
          <StageMeter match={match} />
          {getMatchStatus(match, now) === 'stale' && (
            <AppText variant="tag" color="warning" allowFontScaling={false}>
              Quiet
            </AppText>
          )}
        </Row>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  meterRow: { height: TEXT_STYLES.tag.lineHeight },
});
