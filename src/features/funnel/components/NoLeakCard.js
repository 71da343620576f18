import { StyleSheet } from 'react-native';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SplitRow } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { SPACE } from '../../../constants/theme';
import { formatWindow } from '../../../text/formatDates';
import {
  BASE_RATE_EXPLANATION,
  explainFocusStage,
  getNoLeakHeadline,
} from '../text/noLeakText';

export const NoLeakCard = ({ diagnosis }) => (
  <Card tone="accent" gap="xs" style={styles.card}>
    <SplitRow>
      <AppText variant="overline" color="accent">
        No confirmed leak
      </AppText>
      {diagnosis.source === 'estimate' ? (
        <Tag label="Estimate" tone="warning" />
      ) : (
        <Caption>{formatWindow(diagnosis.funnel.windowDays)}</Caption>
      )}
    </SplitRow>
    <Heading variant="subtitle">{getNoLeakHeadline(diagnosis)}</Heading>
    <AppText>
      {BASE_RATE_EXPLANATION} {explainFocusStage(diagnosis)}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.lg },
});
