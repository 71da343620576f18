import { useEffect, useState } from 'react';
import { AppButton } from '../../../components/AppButton';
import { Caption } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import { TextLink } from '../../../components/TextLink';
import {
  appendLine,
  countChatLines,
  restoreStatusLine,
  splitConversation,
} from '../../../domain/coach/thread';
import { formatInteger } from '../../../text/formatNumbers';

const SPEAKER_LABELS = ['Me', 'Them'];

const getEndSelection = text => ({ start: text.length, end: text.length });

export const ConversationField = ({ session, ...fieldProps }) => {
  const { thread, isPending, setConversation, truncateThread } = session;
  const { ref, value, length, lengthLimit } = fieldProps;
  // Set only to move the caret. It is cleared once the user types or moves it.
  const [selection, setSelection] = useState(
    thread.exchanges.length > 0 ? getEndSelection(value) : undefined,
  );

  useEffect(() => {
    if (selection) {
      ref.current.focus();
    }
  }, [ref, selection]);

  const startSpeakerLine = speakerLabel => {
    const conversation = appendLine(value, `${speakerLabel}: `);
    setConversation(conversation);
    setSelection(getEndSelection(conversation));
  };

  const clearSelection = () => setSelection(undefined);

  return (
    <>
      <TextField
        label="The conversation"
        placeholder="Paste the chat, or say what happened. No chat yet? Describe their profile."
        lineCount={6}
        selection={selection}
        onSelectionChange={clearSelection}
        onChange={clearSelection}
        onChangeText={setConversation}
        actions={SPEAKER_LABELS.map(speakerLabel => (
          <TextLink
            key={speakerLabel}
            label={`+ ${speakerLabel}`}
            isDisabled={isPending}
            hasCooldown
            onPress={() => startSpeakerLine(speakerLabel)}
          />
        ))}
        {...fieldProps}
      />
      {length > 0 && countChatLines(thread) === 0 && (
        <Caption>
          That line is enough to ask with. Paste the chat under it for a sharper
          answer.
        </Caption>
      )}
      {splitConversation(thread).statusLine !== thread.statusLine && (
        <TextLink
          label="Take “Where it stands” from my log"
          icon="refresh-outline"
          isDisabled={isPending}
          onPress={() => setConversation(restoreStatusLine(thread))}
        />
      )}
      {length > lengthLimit && (
        <AppButton
          label={`Keep the newest ${formatInteger(lengthLimit)} characters`}
          variant="tinted"
          isCompact
          onPress={truncateThread}
        />
      )}
    </>
  );
};
