import { AppIconButton } from '../../../components/AppIconButton';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { CoachButton } from '../../../components/CoachButton';
import { Column } from '../../../components/Layout';
import { TabHeader } from '../../../components/TabHeader';
import { SPACE } from '../../../constants/theme';
import { countMatchesByStatus } from '../../../domain/match-lists/matchQueries';
import { useNow } from '../../../store/storeHooks';
import { formatInteger } from '../../../text/formatNumbers';
import { SearchField } from './SearchField';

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

export const LogHeader = ({ matches, filter, onFilterChange, onAdd }) => {
  const now = useNow();
  const { status, isSearching, query } = filter;
  const hasMatches = matches.length > 0;
  return (
    <Column gap="md">
      <TabHeader title="Log">
        {hasMatches && (
          <AppIconButton
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? 'Close search' : 'Search'}
            onPress={() =>
              onFilterChange({ isSearching: !isSearching, query: '' })
            }
          />
        )}
        <CoachButton />
        <AppIconButton
          icon="add"
          label="Add a match"
          variant="primary"
          onPress={onAdd}
        />
      </TabHeader>
      {hasMatches && isSearching && (
        <SearchField
          value={query}
          onChange={text => onFilterChange({ query: text })}
        />
      )}
      {hasMatches && (
        <ChoiceGroup
          label="Show"
          isScrollable
          parentPadding={SPACE.xl}
          options={buildStatusOptions(countMatchesByStatus(matches, now))}
          value={status}
          onChange={value => onFilterChange({ status: value })}
        />
      )}
    </Column>
  );
};
