import { getMatchedAt } from '../../src/domain/matches/match';
import { buildOutcomeSample } from '../sample-data/buildOutcomeSample';
import { replaceStoredData } from '../sample-data/replaceStoredData';
import { SAMPLES } from '../sample-data/samples';
import { simulateMatches } from '../sample-data/simulateMatches';

export const DataControls = ({ services }) => {
  const { getNow, createId } = services;

  const loadMatches = async matches => {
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
        <button
          key={label}
          onClick={() => loadMatches(simulateMatches(sample, getNow()))}
        >
          {label}
        </button>
      ))}
      <button
        onClick={() =>
          loadMatches(buildOutcomeSample({ now: getNow(), createId }))
        }
      >
        Behind on logging
      </button>
      <button onClick={resetPreview}>Fresh install</button>
    </fieldset>
  );
};
