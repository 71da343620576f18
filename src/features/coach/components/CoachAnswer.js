import { StyleSheet } from 'react-native';
import { AppButton } from '../../../components/AppButton';
import { AppText, Caption, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { SPACE } from '../../../constants/theme';
import { splitCoachAnswer } from '../../../domain/coachRequest';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCoachStore } from '../../../store/storeHooks';
import { FocusNumbersCard } from './FocusNumbersCard';

export const CoachAnswer = ({ answer, diagnosis }) => {
  const { draft, startNextQuestion, clearDraftWithUndo } = useCoachStore();
  const { move, paragraphs } = splitCoachAnswer(answer);
  useAnnouncement(move);
  return (
    <Screen
      header={<StackHeader title="AI Coach" />}
      footer={
        <>
          <AppButton
            label="Ask more about this chat"
            variant="tinted"
            onPress={startNextQuestion}
          />
          <AppButton
            label="Start with another chat"
            variant="text"
            onPress={clearDraftWithUndo}
          />
        </>
      }
    >
      <Card tone="neutral" gap="xs">
        <AppText variant="overline" color="mutedText">
          You asked
        </AppText>
        <AppText numberOfLines={3}>{draft.question.trim()}</AppText>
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
      <FocusNumbersCard diagnosis={diagnosis} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  answer: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xl },
});
