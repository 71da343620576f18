import { shallow } from 'zustand/vanilla/shallow';
import { buildNicknameIndex } from '../../../domain/redaction/nameIndex';

/** Rebuilds the index only when a nickname or a source app changes, and not on every logged outcome. */
export const createNicknameIndexCache = () => {
  let cached = null;
  return {
    getIndex({ matches, formerNicknames }) {
      const entries = [
        ...matches,
        ...formerNicknames.map(nickname => ({ nickname })),
      ];
      const texts = entries.flatMap(entry => [entry.nickname, entry.sourceApp]);
      if (!shallow(cached?.texts, texts)) {
        cached = { texts, index: buildNicknameIndex(entries) };
      }
      return cached.index;
    },
    clearIndex() {
      cached = null;
    },
  };
};
