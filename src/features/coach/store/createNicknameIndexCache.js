import { buildNicknameIndex } from '../../../domain/redaction/nameIndex';

const haveSameNames = (entries, otherEntries) =>
  entries.length === otherEntries.length &&
  entries.every(
    ({ nickname, sourceApp }, index) =>
      nickname === otherEntries[index].nickname &&
      sourceApp === otherEntries[index].sourceApp,
  );

/** Rebuilds the index only when a nickname or a source app changes, and not on every logged outcome. */
export const createNicknameIndexCache = () => {
  let cached = null;
  return {
    getIndex({ matches, formerNicknames }) {
      const entries = [
        ...matches,
        ...formerNicknames.map(nickname => ({ nickname })),
      ];
      if (!cached || !haveSameNames(cached.entries, entries)) {
        cached = { entries, index: buildNicknameIndex(entries) };
      }
      return cached.index;
    },
    clearIndex() {
      cached = null;
    },
  };
};
