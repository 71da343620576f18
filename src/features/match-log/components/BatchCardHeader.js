import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { MatchAvatar } from '../../../components/MatchAvatar';
import { Tag } from '../../../components/Tag';
import { TextLink } from '../../../components/TextLink';
import { SIZE } from '../../../constants/theme';
import { listAttempts } from '../../../domain/funnel/attempts';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useNow } from '../../../store/storeHooks';
import { describeMatch } from '../../../text/describeMatch';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';

const isLost = (match, now) =>
  listAttempts([match], now).some(attempt => attempt.outcome === 'lost');

/** At normal size each text is one line, so that showing Undo never moves the choices below. */
export const BatchCardHeader = ({ match, onUndo }) => {
  const now = useNow();
  const isCompact = useIsCompactWindow();
  const captionLineCount = useHasLargeText() ? 2 : 1;
  return (
    <Row gap="sm" style={styles.header}>
      {!isCompact && <MatchAvatar match={match} />}
      <Column isFlexible>
        <AppText role="heading" variant="button" numberOfLines={1}>
          {match.nickname}
        </AppText>
        <Caption numberOfLines={captionLineCount}>
          {describeMatch(match, now)}
        </Caption>
      </Column>
      {onUndo ? (
        <TextLink
          label="Undo"
          aria-label={`Undo ${match.nickname}`}
          onPress={onUndo}
        />
      ) : (
        isLost(match, now) && (
          <Tag label={isCompact ? 'Lost' : 'Counted as lost'} tone="warning" />
        )
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: SIZE.touchTarget },
});
