import {
  countCodePoints,
  getSearchKey,
  normalizeLine,
  normalizeText,
} from '../common/text';

const PLACEHOLDER = '[name]';
const MIN_NICKNAME_LENGTH = 2;

// A token is a run of letters, of digits or of whitespace, or any other single
// code point. Thai, kana, Han and Hangul put no space after a name, so each of
// their letters is a token of its own.
const TOKEN_PATTERN =
  /(?:(?![\u0E00-\u0E7F\u3040-\u9FFF\uAC00-\uD7AF]|\uFE0F)[\p{L}\p{M}])+|\d+|\s+|\S\uFE0F?/gu;

const EMOJI_PATTERN =
  /\p{Extended_Pictographic}|\p{Emoji_Presentation}|\u200D|\uFE0F/gu;

const BRACKETED_TEXT_PATTERN = /\([^)]*\)|\[[^\]]*\]/g;

/** "Noor 🌸" or "Noor (gym)" in the log is "Noor" in a chat. */
const listSpellings = nickname => {
  const withoutEmoji = nickname.replace(EMOJI_PATTERN, '');
  const withoutBrackets = withoutEmoji.replace(BRACKETED_TEXT_PATTERN, ' ');
  return [
    nickname,
    normalizeLine(withoutEmoji),
    normalizeLine(withoutBrackets),
  ];
};

const splitTokens = text => text.match(TOKEN_PATTERN) ?? [];

const getTokenKey = token => getSearchKey(token).trim();

/** Builds a trie of the nicknames' token keys. */
const buildTrie = nicknames => {
  const createNode = () => ({ children: new Map(), isNicknameEnd: false });
  const root = createNode();
  for (const nickname of nicknames) {
    let node = root;
    for (const key of splitTokens(nickname).map(getTokenKey)) {
      if (!node.children.has(key)) {
        node.children.set(key, createNode());
      }
      node = node.children.get(key);
    }
    node.isNicknameEnd = true;
  }
  return root;
};

/** Returns the token count of the longest nickname at `start`, or 0. */
const countNicknameTokens = (trie, keys, start) => {
  let tokenCount = 0;
  let node = trie.children.get(keys[start]);
  for (let length = 1; node; length += 1) {
    if (node.isNicknameEnd) {
      tokenCount = length;
    }
    node = node.children.get(keys[start + length]);
  }
  return tokenCount;
};

/** Splits `text` into `{ text, isNickname }` segments that concatenate to it. */
const splitSegments = (trie, text) => {
  const tokens = splitTokens(text);
  const keys = tokens.map(getTokenKey);
  const segments = [];
  let index = 0;
  while (index < tokens.length) {
    const tokenCount = countNicknameTokens(trie, keys, index);
    const end = index + Math.max(1, tokenCount);
    segments.push({
      text: tokens.slice(index, end).join(''),
      isNickname: tokenCount > 0,
    });
    index = end;
  }
  return segments;
};

/** Replaces nicknames in text, as whole words and ignoring case and accents. */
export const createRedactor = nicknames => {
  const trie = buildTrie(
    nicknames
      .flatMap(listSpellings)
      .filter(name => countCodePoints(name) >= MIN_NICKNAME_LENGTH),
  );

  const redactText = text =>
    splitSegments(trie, normalizeText(text))
      .map(segment => (segment.isNickname ? PLACEHOLDER : segment.text))
      .join('');

  /** Returns the end of `text` that fits `maxLength` once redacted. Never cuts inside a nickname. */
  const truncateStart = (text, maxLength) => {
    const units = splitSegments(trie, normalizeText(text)).flatMap(segment =>
      segment.isNickname
        ? [{ text: segment.text, length: PLACEHOLDER.length }]
        : Array.from(segment.text, codePoint => ({
            text: codePoint,
            length: 1,
          })),
    );
    let remainingLength = maxLength;
    let suffix = '';
    for (const unit of units.reverse()) {
      remainingLength -= unit.length;
      if (remainingLength < 0) {
        break;
      }
      suffix = unit.text + suffix;
    }
    // A cut inside a word can leave a nickname ("sky" from "husky"), whose placeholder is longer.
    return countCodePoints(redactText(suffix)) > maxLength
      ? truncateStart(suffix, maxLength)
      : suffix;
  };

  return { redactText, truncateStart };
};
