import { getMatchedAt } from '../../src/domain/matches/match';
import { replaceStoredData } from '../sample-data/replaceStoredData';
import { SAMPLES } from '../sample-data/samples';
import { simulateMatches } from '../sample-data/simulateMatches';

export const DataControls = ({ services }) => {
  const loadSample = async sample => {
    const matches = simulateMatches(sample, services.getNow());
    await replaceStoredData(services, {
      matches,
      onboardedAt: getMatchedAt(matches[0]),
    });
    location.reload();
  };

  const resetPreview = async () => {
    await replaceStoredData(services, { matches: [], onboardedAt: null });
    localStorage.clear();
    location.reload();
  };

  return (
    <fieldset>
      <legend>Replace the log with</legend>
      {Object.entries(SAMPLES).map(([label, sample]) => (
        <button key={label} onClick={() => loadSample(sample)}>
          {label}
        </button>
      ))}
      <button onClick={resetPreview}>Fresh install</button>
    </fieldset>
  );
};
