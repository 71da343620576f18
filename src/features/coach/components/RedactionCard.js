import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row, SplitRow } from '../../../components/Layout';
import { TextLink } from '../../../components/TextLink';
import { SIZE } from '../../../constants/theme';
import { useSheet } from '../../../hooks/useSheet';
import { OwnSpeakerPicker } from './OwnSpeakerPicker';
import { PrivateItemList } from './PrivateItemList';
import { RequestPreviewSheet } from './RequestPreviewSheet';

export const RedactionCard = ({ session }) => {
  const previewSheet = useSheet();
  return (
    <Card tone="neutral" style={styles.card}>
      <SplitRow>
        <Row gap="xs" style={styles.title}>
          <Icon name="shield-checkmark" size={18} color="success" />
          <AppText variant="captionStrong">Hidden before sending</AppText>
        </Row>
        <TextLink label="See what gets sent" onPress={previewSheet.open} />
      </SplitRow>
      {session.privateItems.length > 0 ? (
        <PrivateItemList session={session} />
      ) : (
        <Caption>No name or contact found so far.</Caption>
      )}
      <OwnSpeakerPicker session={session} />
      <RequestPreviewSheet sheet={previewSheet} session={session} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
  title: { flexShrink: 1, minHeight: SIZE.touchTarget },
});
