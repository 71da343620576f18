import { useMemo } from 'react';
import { createRedactor } from '../../../domain/redaction/createRedactor';
import { useMatchLogStore } from '../../../store/storeHooks';

export const useRedactor = () => {
  const { matches, formerNicknames } = useMatchLogStore();
  return useMemo(
    () =>
      createRedactor([
        ...matches.map(match => match.nickname),
        ...formerNicknames,
      ]),
    [matches, formerNicknames],
  );
};
