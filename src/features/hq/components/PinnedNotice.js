import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Icon } from '../../../components/Icon';
import { Column, Row, WrappingRow } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { RADIUS, SPACE, TONES } from '../../../constants/theme';

/** The notice does not scroll, so larger text would cover the screen. */
const MAX_NOTICE_FONT_SCALE = 1.3;

const NoticeText = props => (
  <AppText
    variant="captionStrong"
    maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}
    {...props}
  />
);

/** A compact notice for a screen's header. Its actions sit beside the text, or under it when they do not fit. */
export const PinnedNotice = ({ title, body, icon, tone, actions }) => (
  <DoubleTapGuard contentKey={title}>
    <Card tone={tone} style={styles.card}>
      <WrappingRow style={styles.content}>
        <Row gap="sm" style={styles.message}>
          <Icon name={icon} size={20} color={TONES[tone].content} />
          <Column isFlexible>
            <NoticeText>{title}</NoticeText>
            {body && <NoticeText variant="caption">{body}</NoticeText>}
          </Column>
        </Row>
        <WrappingRow gap="md">
          {actions.map(({ label, onPress }) => (
            <Tappable key={label} aria-label={label} onPress={onPress}>
              <NoticeText color="primaryText" isCentered>
                {label}
              </NoticeText>
            </Tappable>
          ))}
        </WrappingRow>
      </WrappingRow>
    </Card>
  </DoubleTapGuard>
);

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 0,
    borderRadius: RADIUS.control,
  },
  content: { justifyContent: 'flex-end', rowGap: 0 },
  message: { flexGrow: 1, flexBasis: 180, paddingVertical: 6 },
});
