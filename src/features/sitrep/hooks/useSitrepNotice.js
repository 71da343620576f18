import { useNavigation } from '@react-navigation/native';
import { useNow, useSitrepStore } from '../../../store/storeHooks';
import { formatSitrepWeek } from '../sitrepText';

/** Returns Mission HQ's notice of the newest sitrep, or null once that is read. */
export const useSitrepNotice = () => {
  const navigation = useNavigation();
  const now = useNow();
  const newest = useSitrepStore(state => state.sitreps[0]);
  if (!newest || newest.isRead) {
    return null;
  }
  return {
    title: 'Your sitrep is ready',
    body: formatSitrepWeek(newest, now),
    icon: 'newspaper-outline',
    tone: 'accent',
    actions: [
      { label: 'Read it', onPress: () => navigation.navigate('Sitrep') },
    ],
  };
};
