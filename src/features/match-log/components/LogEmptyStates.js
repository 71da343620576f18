import { AppButton } from '../../../components/AppButton';
import { EmptyState } from '../../../components/EmptyState';

export const NoMatchesState = ({ onAdd }) => (
  <EmptyState
    icon="list-outline"
    title="No matches logged yet"
    body="Add each match with a nickname, then tap once whenever it moves on. Your log stays on your phone."
  >
    <AppButton label="Log your first match" onPress={onAdd} />
  </EmptyState>
);

export const NoResultsState = ({ onClear }) => (
  <EmptyState
    icon="search-outline"
    title="Nobody here"
    body="No match fits this search or filter."
  >
    <AppButton label="Show all matches" variant="tinted" onPress={onClear} />
  </EmptyState>
);
