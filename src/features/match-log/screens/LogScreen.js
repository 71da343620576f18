import { useEffect } from 'react';
import { Screen } from '../../../components/Screen';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useSheet } from '../../../hooks/useSheet';
import { useSnackbarStore } from '../../../store/storeHooks';
import { AddMatchSheet } from '../components/AddMatchSheet';
import { NoMatchesState, NoResultsState } from '../components/LogEmptyStates';
import { LogHeader } from '../components/LogHeader';
import { LogList } from '../components/LogList';
import { MatchOutcomeSheets } from '../components/MatchOutcomeSheets';
import { useLogFilter } from '../hooks/useLogFilter';
import { useMatchOutcomes } from '../hooks/useMatchOutcomes';

export const LogScreen = ({ navigation, route }) => {
  const matches = useFocusedMatches();
  const showMessage = useSnackbarStore(state => state.showMessage);
  const outcomes = useMatchOutcomes();
  const addSheet = useSheet();
  const { filter, changeFilter, clearFilter, showAddedMatch } = useLogFilter();
  const shouldAddMatch = route.params?.shouldAddMatch;

  useEffect(() => {
    if (shouldAddMatch) {
      addSheet.open();
      navigation.setParams({ shouldAddMatch: false });
    }
  }, [shouldAddMatch, addSheet, navigation]);

  const reportAddedMatch = match => {
    showAddedMatch(match);
    showMessage({ title: `${match.nickname} added` });
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <LogHeader
          matches={matches}
          filter={filter}
          onFilterChange={changeFilter}
          onAdd={addSheet.open}
        />
      }
    >
      <LogList
        matches={matches}
        filter={filter}
        outcomes={outcomes}
        emptyState={
          matches.length === 0 ? (
            <NoMatchesState onAdd={addSheet.open} />
          ) : (
            <NoResultsState onClear={clearFilter} />
          )
        }
      />
      <MatchOutcomeSheets outcomes={outcomes} />
      <AddMatchSheet sheet={addSheet} onAdded={reportAddedMatch} />
    </Screen>
  );
};
