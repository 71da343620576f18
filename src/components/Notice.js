import { StyleSheet } from 'react-native';
import { TONES } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText, Caption } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row, WrappingRow } from './Layout';

/** A tinted message. `children` are its actions. With the `alert` role, the screen reader announces it. */
export const Notice = ({
  title,
  body,
  icon = 'information-circle-outline',
  tone = 'accent',
  role,
  children,
}) => {
  useAnnouncement(role === 'alert' && [title, body].filter(Boolean).join('. '));
  return (
    <Card tone={tone} role={role} style={children && styles.cardWithActions}>
      <Row style={styles.row}>
        <Icon name={icon} size={20} color={TONES[tone].content} />
        <Column isFlexible>
          {title && <AppText variant="strong">{title}</AppText>}
          <Caption color="text">{body}</Caption>
          {children && <WrappingRow gap="xl">{children}</WrappingRow>}
        </Column>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  cardWithActions: { paddingBottom: 0 },
  row: { alignItems: 'flex-start' },
});
