import { useCallback, useEffect, useState } from 'react';

const MODES = ['answer', 'delay', 'fail', 'script', 'safety'];

const describeStatus = ({ isUnreachable, isFake }) => {
  if (isUnreachable) {
    return 'The API is not running. See the output of npm run dev.';
  }
  return isFake
    ? 'Answers are canned. The fake model will:'
    : 'A real model is configured.';
};

export const ModelControls = ({ devServer }) => {
  const [status, setStatus] = useState(null);

  const loadStatus = useCallback(() => {
    devServer
      .getModelStatus()
      .then(setStatus, () => setStatus({ isUnreachable: true }));
  }, [devServer]);

  useEffect(loadStatus, [loadStatus]);

  return (
    <fieldset>
      <legend>Model</legend>
      <p>{status ? describeStatus(status) : 'Checking the API…'}</p>
      {status?.isFake &&
        MODES.map(mode => (
          <label key={mode}>
            <input
              type="radio"
              checked={mode === status.mode}
              onChange={() =>
                devServer.setModelMode(mode).then(loadStatus, loadStatus)
              }
            />{' '}
            {mode}
          </label>
        ))}
    </fieldset>
  );
};
