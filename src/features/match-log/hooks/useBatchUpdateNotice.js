import { useNavigation } from '@react-navigation/native';
import { getConfirmedLeakStage } from '../../../domain/diagnosis/diagnosis';
import {
  listOutdatedMatches,
  omitReviewedMatches,
} from '../../../domain/match-lists/batchUpdate';
import {
  getLastActivityAt,
  isInactive,
} from '../../../domain/matches/inactivity';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import {
  useNow,
  useSettingsStore,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { formatInteger, formatMatchCount } from '../../../text/formatNumbers';
import { useReviewRecording } from './useReviewRecording';
import { useUnconfirmedLosses } from './useUnconfirmedLosses';

/** Counts the matches to ask about after a period without logging. Returns 0 for an active user. */
const useOutdatedMatchCount = () => {
  const matches = useFocusedMatches();
  const now = useNow();
  const settings = useSettingsStore(state => state.settings);
  const lastActivityAt = getLastActivityAt(matches, settings);
  if (!isInactive(lastActivityAt, now)) {
    return 0;
  }
  const outdatedMatches = listOutdatedMatches(matches, { lastActivityAt, now });
  return omitReviewedMatches(outdatedMatches, settings.reviewedEventIds).length;
};

/** Returns the notice that offers a batch update, after inactivity or for a leak's unconfirmed losses, or null. */
export const useBatchUpdateNotice = diagnosis => {
  const navigation = useNavigation();
  const showError = useSnackbarStore(state => state.showError);
  const recordReview = useReviewRecording();
  const outdatedCount = useOutdatedMatchCount();
  const losses = useUnconfirmedLosses({
    stage: getConfirmedLeakStage(diagnosis),
    windowDays: diagnosis.funnel.windowDays,
  });

  if (outdatedCount > 0) {
    return {
      title: 'Anything new?',
      body: `${formatMatchCount(outdatedCount)} to check.`,
      icon: 'refresh-outline',
      tone: 'accent',
      actions: [
        {
          label: 'Catch up',
          onPress: () => navigation.navigate('BatchUpdate'),
        },
        { label: 'Not now', onPress: () => recordReview([]).catch(showError) },
      ],
    };
  }
  if (losses.length === 0) {
    return null;
  }
  const matchIds = losses.map(match => match.id);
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
        onPress: () => navigation.navigate('BatchUpdate', { matchIds }),
      },
      {
        label: 'Yes, lost',
        onPress: () => recordReview(losses).catch(showError),
      },
    ],
  };
};
