import { StyleSheet } from 'react-native';
import { AppText, Heading } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { SPACE } from '../../../constants/theme';
import { splitCoachAnswer } from '../../../domain/coach/coachAnswer';
import { MOVE_TYPE_LABELS } from '../answerText';
import { FunnelNote } from './FunnelNote';

/** No text here can be selected, so none can be copied into a message. `children` are its actions. */
export const AnswerCard = ({
  exchange: { answer, moveType, funnelNote },
  children,
}) => {
  const { move, paragraphs } = splitCoachAnswer(answer);
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Icon name="compass-outline" size={18} color="primaryText" />
        <AppText
          variant="overline"
          color="primaryText"
          isFlexible
          selectable={false}
        >
          {MOVE_TYPE_LABELS[moveType]}
        </AppText>
      </Row>
      <Heading selectable={false}>{move}</Heading>
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} selectable={false}>
          {paragraph}
        </AppText>
      ))}
      {funnelNote && <FunnelNote text={funnelNote} />}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.lg, borderBottomLeftRadius: SPACE.xs },
});
