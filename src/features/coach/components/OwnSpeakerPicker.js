import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Column } from '../../../components/Layout';
import { SPACE } from '../../../constants/theme';
import { listOwnSpeakerCandidates } from '../../../domain/coach/coachRequest';

const LABEL = 'Which one is you?';
const MAX_OPTION_COUNT = 6;

export const OwnSpeakerPicker = ({ session }) => {
  const { thread, isPending, updateThread } = session;
  const options = listOwnSpeakerCandidates(session)
    .slice(0, MAX_OPTION_COUNT)
    .map(({ key, name }) => ({ value: key, label: `I’m ${name}` }));
  if (options.length === 0) {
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
