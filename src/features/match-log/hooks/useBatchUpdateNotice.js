import { useNavigation } from '@react-navigation/native';
import { getConfirmedLeakStage } from '../../../domain/diagnosis/diagnosis';
import { useSnackbarStore } from '../../../store/storeHooks';
import { formatInteger, formatMatchCount } from '../../../text/formatNumbers';
import { useOutdatedMatches } from './useOutdatedMatches';
import { useReviewRecording } from './useReviewRecording';
import { useUnconfirmedLosses } from './useUnconfirmedLosses';

/** Returns the notice that offers a batch update, after inactivity or for a leak's unconfirmed losses, or null. */
export const useBatchUpdateNotice = diagnosis => {
  const navigation = useNavigation();
  const showError = useSnackbarStore(state => state.showError);
  const recordReview = useReviewRecording();
  const outdatedMatches = useOutdatedMatches();
  const losses = useUnconfirmedLosses({
    stage: getConfirmedLeakStage(diagnosis),
    windowDays: diagnosis.funnel.windowDays,
  });

  const openBatchUpdate = matches =>
    navigation.navigate('BatchUpdate', {
      matchIds: matches.map(match => match.id),
    });

  if (outdatedMatches.length > 0) {
    return {
      title: 'Anything new?',
      body: `${formatMatchCount(outdatedMatches.length)} to check.`,
      icon: 'refresh-outline',
      tone: 'accent',
      actions: [
        {
          label: 'Catch up',
          onPress: () => openBatchUpdate(outdatedMatches),
        },
        { label: 'Not now', onPress: () => recordReview([]).catch(showError) },
      ],
    };
  }
  if (losses.length === 0) {
    return null;
  }
  return {
    title:
      losses.length === 1
        ? 'Is this one really lost?'
        : `Are these ${formatInteger(losses.length)} really lost?`,
    body: 'A missed tap can fake a leak.',
    icon: 'help-circle-outline',
    tone: 'warning',
    actions: [
      {
        label: 'Catch up',
        onPress: () => openBatchUpdate(losses),
      },
      {
        label: 'Yes, lost',
        onPress: () => recordReview(losses).catch(showError),
      },
    ],
  };
};
