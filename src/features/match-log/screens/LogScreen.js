import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppButton } from '../../../components/AppButton';
import { AppIconButton } from '../../../components/AppIconButton';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';
import { SPACE } from '../../../constants/theme';
import { countMatchesByStatus } from '../../../domain/match-lists/matchQueries';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useSheet } from '../../../hooks/useSheet';
import { useNow, useSnackbarStore } from '../../../store/storeHooks';
import { formatInteger } from '../../../text/formatNumbers';
import { AddMatchSheet } from '../components/AddMatchSheet';
import { LogList } from '../components/LogList';
import { MatchOutcomeSheets } from '../components/MatchOutcomeSheets';
import { SearchField } from '../components/SearchField';
import { StaleMatchesNotice } from '../components/StaleMatchesNotice';
import { useLogRows } from '../hooks/useLogRows';
import { useMatchOutcomes } from '../hooks/useMatchOutcomes';

const NO_FILTER = { status: 'all', query: '' };

const STATUS_LABELS = {
  all: 'All',
  pending: 'In play',
  stale: 'Quiet',
  closed: 'Done',
};

const buildStatusOptions = counts =>
  Object.entries(STATUS_LABELS).map(([value, label]) => ({
    value,
    label: `${label} ${formatInteger(counts[value])}`,
  }));

export const LogScreen = ({ navigation, route }) => {
  const matches = useFocusedMatches();
  const now = useNow();
  const showMessage = useSnackbarStore(state => state.showMessage);
  const outcomes = useMatchOutcomes();
  const addSheet = useSheet();
  const [filter, setFilter] = useState(NO_FILTER);
  const rows = useLogRows(matches, filter);
  const counts = countMatchesByStatus(matches, now);
  const shouldAddMatch = route.params?.shouldAddMatch;

  // The filter survives a visit to a match, but not to another tab.
  const tabIndex = useNavigationState(state => state.index);
  useEffect(() => setFilter(NO_FILTER), [tabIndex]);

  useEffect(() => {
    if (shouldAddMatch) {
      addSheet.open();
      navigation.setParams({ shouldAddMatch: false });
    }
  }, [shouldAddMatch, addSheet, navigation]);

  const revealAddedMatch = match => {
    setFilter(NO_FILTER);
    showMessage({ title: `${match.nickname} added` });
  };

  const header = (
    <Column gap="md">
      <TabHeader title="Log">
        <AppIconButton
          icon="add"
          label="Add a match"
          variant="primary"
          onPress={addSheet.open}
        />
      </TabHeader>
      {matches.length > 0 && (
        <>
          <SearchField
            value={filter.query}
            onChange={query => setFilter({ ...filter, query })}
          />
          <ChoiceGroup
            label="Show"
            isScrollable
            parentPadding={SPACE.xl}
            options={buildStatusOptions(counts)}
            value={filter.status}
            onChange={status => setFilter({ ...filter, status })}
          />
        </>
      )}
    </Column>
  );

  const isShowingAllStale =
    filter.status === 'stale' && filter.query === '' && rows.length > 0;

  const emptyState =
    matches.length === 0 ? (
      <EmptyState
        icon="list-outline"
        title="No matches logged yet"
        body="Add each match with a nickname, then tap once whenever it moves on. Your log stays on your phone."
      >
        <AppButton label="Log your first match" onPress={addSheet.open} />
      </EmptyState>
    ) : (
      <EmptyState
        icon="search-outline"
        title="Nobody here"
        body="No match fits this search or filter."
      >
        <AppButton
          label="Show all matches"
          variant="tinted"
          onPress={() => setFilter(NO_FILTER)}
        />
      </EmptyState>
    );

  return (
    <Screen header={header} isScrollable={false}>
      <LogList
        matches={rows}
        outcomes={outcomes}
        header={
          isShowingAllStale ? <StaleMatchesNotice matches={rows} /> : null
        }
        emptyState={emptyState}
      />
      <MatchOutcomeSheets outcomes={outcomes} />
      <AddMatchSheet sheet={addSheet} onAdded={revealAddedMatch} />
    </Screen>
  );
};
