import { AppText, Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SplitRow } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { countReachedEvents } from '../../../domain/benchmark-sharing/benchmarkUpload';
import { STAGES } from '../../../domain/matches/stages';
import { getWeek } from '../../../domain/calendar/weeks';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useSheet } from '../../../hooks/useSheet';
import { useServices } from '../../../services/ServicesContext';
import {
  useActions,
  useNow,
  useSettingsStore,
  useSnackbarStore,
} from '../../../store/storeHooks';
import { STAGE_LABELS } from '../../../text/stageText';

/** The next upload is for the current week, once it has ended. */
const NextUploadCounts = () => {
  const counts = countReachedEvents(useFocusedMatches(), getWeek(useNow()));
  return (
    <Card tone="neutral" role="list">
      {STAGES.map((stage, index) => (
        <SplitRow key={stage} accessible role="listitem">
          <AppText>{STAGE_LABELS[stage]}</AppText>
          <AppText variant="strong">{counts[index]}</AppText>
        </SplitRow>
      ))}
    </Card>
  );
};

export const BenchmarkSharingRows = () => {
  const { api } = useServices();
  const isSharing = useSettingsStore(
    state => state.settings.benchmarkSharing !== null,
  );
  const { setBenchmarkSharing } = useActions();
  const showError = useSnackbarStore(state => state.showError);
  const sheet = useSheet();
  return (
    <>
      <SwitchRow
        icon="people-outline"
        title="Anonymous benchmarks"
        caption={
          api ? 'Six counts a week, no names' : 'Unavailable in this version'
        }
        isOn={isSharing}
        isDisabled={!api}
        onChange={isEnabled => setBenchmarkSharing(isEnabled).catch(showError)}
      />
      <ListRow
        icon="eye-outline"
        title="See the six counts"
        caption={
          isSharing ? 'What is sent after this week' : 'What sharing would send'
        }
        onPress={sheet.open}
      />
      <Sheet sheet={sheet} title="This week so far">
        <NextUploadCounts />
        <AppText>
          With sharing on, these six counts are sent once the week ends, with
          the week and a random id. They help us improve the benchmarks.
        </AppText>
        <Caption>
          No nicknames, text or apps are sent. Turning sharing off discards the
          id.
        </Caption>
      </Sheet>
    </>
  );
};
