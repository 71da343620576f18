import { StyleSheet } from 'react-native';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { SPACE } from '../../../constants/theme';
import { splitCoachAnswer } from '../../../domain/coach/coachRequest';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

export const QuestionAndAnswer = ({ question, answer }) => {
  const { move, paragraphs } = splitCoachAnswer(answer);
  useAnnouncement(move);
  return (
    <>
      <Card tone="neutral" gap="xs">
        <AppText variant="overline" color="mutedText">
          You asked
        </AppText>
        <AppText numberOfLines={3}>{question.trim()}</AppText>
      </Card>
      <Card gap="md" style={styles.answer}>
        <Row gap="sm">
          <Icon name="compass-outline" size={20} color="primaryText" />
          <AppText variant="overline" color="primaryText">
            Your next move
          </AppText>
        </Row>
        <Heading variant="subtitle" selectable={false}>
          {move}
        </Heading>
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable={false}>
            {paragraph}
          </AppText>
        ))}
        <Caption>
          The words are yours to write. AI can misread a chat, so trust what you
          know.
        </Caption>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  answer: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xl },
});
