import { normalizeText } from '../common/text';
import { findContactSpans } from './findContactSpans';
import { listLabels } from './listLabels';
import { buildNameIndex, findNameSpans } from './nameIndex';
import { createSpanFinder, findSpans, splitAtSpans } from './spans';
import { listSpeakerSpellings } from './spellings';
import { PRONOUN_LABELS } from './wordLists';

const findPlaceholderSpans = createSpanFinder(
  'literal',
  /\[(?:name(?: \d+)?|my name|phone|email|link|handle)\]/g,
);

const NAME_MONTH = '(?:April|May|June|August)';
const ORDINAL_DAY = '\\d\\d?(?:st|nd|rd|th)';

/** Finds the dates and times in which a nickname such as "May" or "M" could match. */
const findCalendarSpans = createSpanFinder(
  'literal',
  new RegExp(
    [
      `\\b(?:${ORDINAL_DAY}(?: of)?|on \\d\\d?) ${NAME_MONTH}\\b`,
      `\\b${NAME_MONTH} (?:${ORDINAL_DAY}|(?:\\d\\d?, )?20\\d\\d)\\b`,
      '\\d ?[AP]\\.M\\b',
    ].join('|'),
    'g',
  ),
);

/** A speaker who is in the log comes first, and so shares `[name]` with her nickname. */
const assignPlaceholders = (speakers, nicknameIndex) => {
  const isLogged = ({ name }) =>
    findNameSpans(name, [nicknameIndex]).length > 0;
  return new Map(
    [
      ...speakers.filter(isLogged),
      ...speakers.filter(speaker => !isLogged(speaker)),
    ].map(({ key }, index) => [
      key,
      index === 0 ? '[name]' : `[name ${index + 1}]`,
    ]),
  );
};

/**
 * Replaces names and contact details with placeholders, in time linear in the text.
 *
 * @param {object} options
 * @param {Map} options.nicknameIndex From `buildNicknameIndex`.
 * @param {{ key: string, name: string }[]} options.speakers From `listSpeakers`.
 * @param {string | null} [options.ownSpeakerKey] The speaker who is the user.
 * @param {string[]} [options.restoredKeys] The words that the user says are no names.
 */
export const createRedactor = ({
  nicknameIndex,
  speakers,
  ownSpeakerKey = null,
  restoredKeys = [],
}) => {
  const speakerKeys = new Set(speakers.map(speaker => speaker.key));
  const speakerIndex = buildNameIndex(speakers.flatMap(listSpeakerSpellings));
  const placeholdersBySpeaker = assignPlaceholders(
    speakers.filter(
      ({ key }) => key !== ownSpeakerKey && !restoredKeys.includes(key),
    ),
    nicknameIndex,
  );

  const findLabelSpans = text =>
    listLabels(text)
      .filter(({ key }) => speakerKeys.has(key) || PRONOUN_LABELS.has(key))
      .map(({ key, start, end }) => ({
        type: speakerKeys.has(key) ? 'label' : 'literal',
        start,
        end,
        key,
        speakerKey: key,
      }));

  const finders = [
    findLabelSpans,
    findPlaceholderSpans,
    findContactSpans,
    findCalendarSpans,
    text => findNameSpans(text, [speakerIndex, nicknameIndex]),
  ];

  const getRedactedText = ({ type, text, key, speakerKey }) => {
    if (type === 'literal' || restoredKeys.includes(key)) {
      return text;
    }
    if (speakerKey === ownSpeakerKey) {
      return type === 'label' ? 'Me' : '[my name]';
    }
    return placeholdersBySpeaker.get(speakerKey) ?? `[${type}]`;
  };

  /** Returns `{ type, text, key, redactedText }` segments that concatenate to the normalized `text`. */
  const splitSegments = text => {
    const normalizedText = normalizeText(text);
    return splitAtSpans(normalizedText, findSpans(normalizedText, finders)).map(
      segment => ({ ...segment, redactedText: getRedactedText(segment) }),
    );
  };

  return {
    splitSegments,
    redactText: text => joinRedactedText(splitSegments(text)),
  };
};

export const joinRedactedText = segments =>
  segments.map(segment => segment.redactedText).join('');
