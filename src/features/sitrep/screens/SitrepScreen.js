import { useEffect } from 'react';
import { AppIconButton } from '../../../components/AppIconButton';
import { AppText } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { TextLink } from '../../../components/TextLink';
import {
  useNow,
  useSitrepStore,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { NotificationPrompt } from '../../notifications/components/NotificationPrompt';
import { FirstSitrepNotice } from '../components/FirstSitrepNotice';
import { FormerLeakNotice } from '../components/FormerLeakNotice';
import { NextActionButton } from '../components/NextActionButton';
import { SitrepLead } from '../components/SitrepLead';
import { StageDeltaGroups } from '../components/StageDeltaGroups';
import { WeekTotals } from '../components/WeekTotals';
import { formatSitrepWeek } from '../sitrepText';

/** Shows the sitrep of the `weekKey` param, or the newest without one. */
export const SitrepScreen = ({ navigation, route }) => {
  const { sitreps, creationError, createDueSitreps, markSitrepRead } =
    useSitrepStore();
  const showError = useSnackbarStore(state => state.showError);
  const now = useNow();
  const weekKey = route.params?.weekKey;
  const index = weekKey
    ? sitreps.findIndex(other => other.weekKey === weekKey)
    : 0;
  const sitrep = sitreps[index];

  useEffect(() => {
    if (sitrep && !sitrep.isRead) {
      markSitrepRead(sitrep.weekKey).catch(showError);
    }
  }, [sitrep, markSitrepRead, showError]);

  return (
    <Screen
      header={
        <StackHeader title="Sitrep">
          {!weekKey && sitreps.length > 1 && (
            <AppIconButton
              icon="time-outline"
              label="Earlier sitreps"
              onPress={() => navigation.navigate('SitrepArchive')}
            />
          )}
        </StackHeader>
      }
      footer={sitrep && index === 0 && <NextActionButton sitrep={sitrep} />}
    >
      <ErrorNotice
        error={creationError}
        body="Your newest sitrep isn’t ready. Check that your phone has free space."
      >
        <TextLink label="Try again" onPress={createDueSitreps} />
      </ErrorNotice>
      {sitrep && (
        <>
          <AppText variant="overline" color="mutedText">
            {formatSitrepWeek(sitrep, now)}
          </AppText>
          <SitrepLead sitrep={sitrep} previousSitrep={sitreps[index + 1]} />
          <FormerLeakNotice
            sitrep={sitrep}
            previousSitrep={sitreps[index + 1]}
          />
          <StageDeltaGroups sitrep={sitrep} />
          <WeekTotals sitrep={sitrep} />
        </>
      )}
      {!sitrep && !creationError && <FirstSitrepNotice />}
      <NotificationPrompt />
    </Screen>
  );
};
