import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, SplitRow } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { TextLink } from '../../../components/TextLink';
import { RADIUS } from '../../../constants/theme';
import { appendLine, countChatLines } from '../../../domain/coach/thread';
import { useKeyboardState } from '../../../hooks/useKeyboardState';
import { formatCount } from '../../../text/formatNumbers';
import { UPDATE_QUESTION } from '../answerText';
import { ExchangeList } from './ExchangeList';
import { FollowUpFooter } from './FollowUpFooter';

const ConversationBar = ({
  session: { thread, isPending, setConversation, setIsEditing, updateThread },
}) => {
  const lineCount = countChatLines(thread);
  const extendConversation = () => {
    setConversation(appendLine(thread.conversation, ''));
    updateThread({ question: thread.question || UPDATE_QUESTION });
    setIsEditing(true);
  };
  return (
    <Card tone="neutral" style={styles.bar}>
      <SplitRow>
        <Caption>
          {lineCount > 0
            ? `${formatCount(lineCount, 'line')} of chat`
            : 'No chat added'}
        </Caption>
        <TextLink
          label="Add what’s new"
          isDisabled={isPending}
          onPress={extendConversation}
        />
      </SplitRow>
    </Card>
  );
};

/** A thread's answers. The follow-up field is in the footer, so the footer stays while the keyboard is open. */
export const ThreadView = ({ session, header, picker }) => {
  const { isSpaceLimited } = useKeyboardState();
  const scrollViewRef = useRef(null);
  const { exchanges } = session.thread;
  return (
    <Screen
      header={
        <Column gap="sm">
          {header}
          {!isSpaceLimited && <ConversationBar session={session} />}
        </Column>
      }
      footer={<FollowUpFooter session={session} />}
      scrollViewProps={{ ref: scrollViewRef }}
    >
      {picker}
      <ExchangeList
        exchanges={exchanges}
        match={session.match}
        scrollViewRef={scrollViewRef}
      />
      {exchanges.at(-1).moveType !== 'get_help' && (
        <Caption>
          The words are yours to write. AI can misread a chat, so trust what you
          know.
        </Caption>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  bar: { paddingVertical: 0, borderRadius: RADIUS.control },
});
