import { useEffect } from 'react';
import { AppIconButton } from '../../../components/AppIconButton';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { getWeekKey } from '../../../domain/calendar/weeks';
import {
  findRequestedWeek,
  isFreeWeek,
  listSitrepWeeks,
} from '../../../domain/sitreps/sitrepSchedule';
import { useIsPro } from '../../../hooks/useIsPro';
import { useSitrepStore, useSnackbarStore } from '../../../store/storeHooks';
import { NotificationPrompt } from '../../notifications/components/NotificationPrompt';
import { FirstSitrepNotice } from '../components/FirstSitrepNotice';
import { LockedSitrepNotice } from '../components/LockedSitrepNotice';
import { NextActionButton } from '../components/NextActionButton';
import { SitrepReport } from '../components/SitrepReport';
import { useIsSitrepRead } from '../hooks/useIsSitrepRead';
import { useSitrep } from '../hooks/useSitrep';
import { useSitrepSchedule } from '../hooks/useSitrepSchedule';

const WeekScreen = ({ header, week, isLatest }) => {
  const sitrep = useSitrep(week);
  const isRead = useIsSitrepRead(week);
  const markSitrepRead = useSitrepStore(state => state.markSitrepRead);
  const showError = useSnackbarStore(state => state.showError);

  useEffect(() => {
    if (!isRead) {
      markSitrepRead(getWeekKey(week.start)).catch(showError);
    }
  }, [isRead, week.start, markSitrepRead, showError]);

  return (
    <Screen
      header={header}
      footer={isLatest && <NextActionButton sitrep={sitrep} />}
    >
      <SitrepReport sitrep={sitrep} />
      <NotificationPrompt />
    </Screen>
  );
};

/** Shows the sitrep of the `weekKey` param, or the newest without one. */
export const SitrepScreen = ({ navigation, route }) => {
  const schedule = useSitrepSchedule();
  const isPro = useIsPro();
  const { latestWeek, now } = schedule;
  const weeks = listSitrepWeeks(schedule);
  const week = findRequestedWeek(route.params?.weekKey, now) ?? weeks[0];

  const header = (
    <StackHeader title="Sitrep">
      {weeks.some(({ start }) => start !== week.start) && (
        <AppIconButton
          icon="time-outline"
          label="All sitreps"
          onPress={() =>
            navigation.navigate('SitrepArchive', undefined, { pop: true })
          }
        />
      )}
    </StackHeader>
  );

  if (!week) {
    return (
      <Screen header={header}>
        <FirstSitrepNotice />
        <NotificationPrompt />
      </Screen>
    );
  }
  if (!isPro && !isFreeWeek(week, latestWeek)) {
    return (
      <Screen header={header}>
        <LockedSitrepNotice week={week} />
      </Screen>
    );
  }
  return (
    <WeekScreen
      key={week.start}
      header={header}
      week={week}
      isLatest={week.start >= latestWeek.start}
    />
  );
};
