import { findMaxBy } from '../common/findMaxBy';
import { listNicknameSpellings } from './spellings';
import { isCapitalized, listTokenKeys, listTokens } from './tokens';

/**
 * Maps each spelling's key to the spelling, and each shorter prefix of a key to
 * null. A lookup costs the same however many names there are.
 *
 * @param {import('./spellings').Spelling[]} spellings
 */
export const buildNameIndex = spellings => {
  const index = new Map();
  for (const spelling of spellings) {
    let key = '';
    for (const tokenKey of listTokenKeys(spelling.text)) {
      key = key ? `${key} ${tokenKey}` : tokenKey;
      index.set(key, index.get(key) ?? null);
    }
    // Between two spellings with one key, the one that hides more wins.
    if (index.get(key)?.requiresCapital !== false) {
      index.set(key, spelling);
    }
  }
  return index;
};

/** @param {{ nickname: string, sourceApp?: string | null }[]} matches */
export const buildNicknameIndex = matches =>
  buildNameIndex(matches.flatMap(listNicknameSpellings));

/** Lists the names of `index` that start at `tokens[startIndex]`. */
const listNamesAt = (index, { text, tokens, startIndex }) => {
  const { start } = tokens[startIndex];
  const names = [];
  let { key } = tokens[startIndex];
  for (let endIndex = startIndex; index.has(key); endIndex += 1) {
    const spelling = index.get(key);
    const { end } = tokens[endIndex];
    const hasCapital = isCapitalized(text.slice(start, end));
    if (spelling && (hasCapital || !spelling.requiresCapital)) {
      names.push({
        type: 'name',
        start,
        end,
        // Restoring "the sky" must not restore "Sky".
        key: hasCapital ? key : key.toLowerCase(),
        speakerKey: spelling.speakerKey,
      });
    }
    key = `${key} ${tokens[endIndex + 1]?.key ?? ''}`;
  }
  return names;
};

/** Finds whole-word names. The longest wins, and then the one from the earlier of `indexes`. */
export const findNameSpans = (text, indexes) => {
  const tokens = listTokens(text);
  const spans = [];
  let end = 0;
  tokens.forEach((token, startIndex) => {
    if (token.start < end || !indexes.some(index => index.has(token.key))) {
      return;
    }
    const span = findMaxBy(
      indexes.flatMap(index =>
        listNamesAt(index, { text, tokens, startIndex }),
      ),
      name => name.end,
    );
    if (span) {
      spans.push(span);
      end = span.end;
    }
  });
  return spans;
};
