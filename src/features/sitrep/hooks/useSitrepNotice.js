import { useNavigation } from '@react-navigation/native';
import { wasOnboardedBy } from '../../../domain/sitreps/sitrepSchedule';
import { formatWeekRange } from '../../../text/formatDates';
import { useIsSitrepRead } from './useIsSitrepRead';
import { useSitrepSchedule } from './useSitrepSchedule';

/**
 * Returns Mission HQ's notice of the newest sitrep. Returns null once that is
 * read, and for a week before onboarding, which only backdated matches can fill.
 */
export const useSitrepNotice = () => {
  const navigation = useNavigation();
  const schedule = useSitrepSchedule();
  const { latestWeek, now } = schedule;
  const isRead = useIsSitrepRead(latestWeek);
  if (isRead || !wasOnboardedBy(latestWeek, schedule)) {
    return null;
  }
  return {
    title: 'Your sitrep is ready',
    body: formatWeekRange(latestWeek, now),
    icon: 'newspaper-outline',
    tone: 'accent',
    actions: [
      { label: 'Read it', onPress: () => navigation.navigate('Sitrep') },
    ],
  };
};
