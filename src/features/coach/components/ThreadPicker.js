import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { listThreadMatches } from '../../../domain/coach/listThreadMatches';
import { useFocusedMatches } from '../../../hooks/useFocusedMatches';
import { useCoachStore, useNow } from '../../../store/storeHooks';

const NO_MATCH_OPTION = { value: null, label: 'No match' };

/** The selected thread comes first and "No match" is at most second, so both are in view. */
export const ThreadPicker = ({ matchId, onChange }) => {
  const hasThread = useCoachStore(state => state.hasThread);
  const options = listThreadMatches(useFocusedMatches(), {
    selectedId: matchId,
    hasThread,
    now: useNow(),
  }).map(({ id, nickname }) => ({ value: id, label: nickname }));
  if (options.length === 0) {
    return null;
  }
  options.splice(matchId === null ? 0 : 1, 0, NO_MATCH_OPTION);
  return (
    <ChoiceGroup
      label="Who it’s about"
      options={options}
      value={matchId}
      isScrollable
      onChange={onChange}
    />
  );
};
