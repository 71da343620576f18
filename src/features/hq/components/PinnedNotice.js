import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Tappable } from '../../../components/Tappable';
import { RADIUS, SPACE, TONES } from '../../../constants/theme';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';

/** The notice does not scroll, so larger text would cover the screen. */
const MAX_NOTICE_FONT_SCALE = 1.3;

const NoticeText = props => (
  <AppText
    variant="captionStrong"
    maxFontSizeMultiplier={MAX_NOTICE_FONT_SCALE}
    {...props}
  />
);

const Actions = ({ actions }) => {
  const Container = useIsCompactWindow() ? Column : Row;
  return (
    <Container>
      {actions.map(({ label, onPress }) => (
        <Tappable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={styles.action}
        >
          <NoticeText color="primaryText" isCentered>
            {label}
          </NoticeText>
        </Tappable>
      ))}
    </Container>
  );
};

/** A compact notice for a screen's header. */
export const PinnedNotice = ({ title, body, icon, tone, actions }) => (
  <DoubleTapGuard contentKey={title}>
    <Card tone={tone} style={styles.card}>
      <Icon name={icon} size={20} color={TONES[tone].content} />
      <Column isFlexible style={styles.message}>
        <NoticeText>{title}</NoticeText>
        {body && <NoticeText variant="caption">{body}</NoticeText>}
      </Column>
      <Actions actions={actions} />
    </Card>
  </DoubleTapGuard>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: 0,
    borderRadius: RADIUS.control,
  },
  message: { paddingVertical: SPACE.sm },
  action: { maxWidth: 96 },
});
