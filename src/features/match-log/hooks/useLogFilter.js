import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const NO_FILTER = {
  status: 'all',
  isSearching: false,
  query: '',
  addedMatchIds: [],
};

/** The filter survives a visit to a match, but not to another tab. */
export const useLogFilter = () => {
  const [filter, setFilter] = useState(NO_FILTER);
  const tabIndex = useNavigationState(state => state.index);
  useEffect(() => setFilter(NO_FILTER), [tabIndex]);

  return {
    filter,
    changeFilter: changes =>
      setFilter({ ...filter, ...changes, addedMatchIds: [] }),
    clearFilter: () => setFilter(NO_FILTER),
    showAddedMatch: match =>
      setFilter(({ addedMatchIds }) => ({
        ...NO_FILTER,
        addedMatchIds: [...addedMatchIds, match.id],
      })),
  };
};
