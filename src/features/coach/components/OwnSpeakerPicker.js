import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Column } from '../../../components/Layout';
import { SPACE } from '../../../constants/theme';

const LABEL = 'Which one is you?';
const MAX_OPTION_COUNT = 6;

/** Renders nothing unless the chat has two named speakers or more. */
export const OwnSpeakerPicker = ({
  session: { speakers, thread, isPending, updateThread },
}) => {
  const options = speakers
    .filter(({ key }) => !thread.restoredKeys.includes(key))
    .slice(0, MAX_OPTION_COUNT)
    .map(({ key, name }) => ({ value: key, label: `I’m ${name}` }));
  if (options.length < 2) {
    return null;
  }
  return (
    <Column gap="sm" style={styles.picker}>
      <AppText variant="captionStrong">{LABEL}</AppText>
      <ChoiceGroup
        label={LABEL}
        options={options}
        value={thread.ownSpeakerKey}
        isDisabled={isPending}
        onChange={key =>
          updateThread({
            ownSpeakerKey: key === thread.ownSpeakerKey ? null : key,
          })
        }
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  picker: { paddingTop: SPACE.sm },
});
