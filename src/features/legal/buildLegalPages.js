import { parseISO } from 'date-fns/parseISO';
import { FREE_WEEKLY_QUOTA } from '../../domain/missions/missions';
import { CANCEL_INSTRUCTIONS } from '../../text/billingText';
import { formatDate } from '../../text/formatDates';

const TERMS_SECTIONS = {
  'What Dateward is':
    'A log and a coach for your own dating life, for adults aged 18 and over. It is not a dating service, and is not connected to any.',
  'Free and Pro': `Logging, the funnel and leak detection are free, with ${FREE_WEEKLY_QUOTA} missions a week and 4 weeks of history. Pro adds unlimited missions, full history, the AI Coach and profile review. AI requests have an hourly limit.`,
  'Paying and cancelling': `Your app store bills Pro monthly or annually, at the price shown, and renews it automatically. A free trial becomes a paid subscription unless you cancel before it ends. ${CANCEL_INSTRUCTIONS} Pro lasts to the end of the period, and the store handles refunds. Deleting the app or its data does not cancel.`,
  'No guarantees':
    'Benchmarks are estimates, small samples can mislead, and AI answers can be wrong. Dateward promises no result, and is not therapy or legal advice.',
  'Your part':
    'You write your own messages and are responsible for them. Send only text and photos that you have the right to share. Never use Dateward to harass, pressure or deceive anyone. A no is final.',
};

const buildPrivacySections = providerName => ({
  'Your log stays on your phone':
    'There is no account, advertising or tracking. Your matches, missions and sitreps are stored on this phone, and in your own cloud backup if that is on. We never receive your log. Errors are noted on this phone only, without anything you typed.',
  'What the AI Coach sends':
    'Only after you agree, and only when you ask: the conversation, your question, up to three earlier questions and answers of that thread, and your totals by stage and end reason. For a match, the conversation starts with a line that gives the stage, the days since the last step, and any date or ending. You can edit or remove that line. Threads are never saved, and are gone when the app closes.',
  'What is hidden first':
    'Nicknames from your log, the names of the speakers in a pasted chat, phone numbers, emails, links and handles are replaced on your phone. Other names, addresses and workplaces are not recognized, so check “See what gets sent”.',
  'What profile review sends':
    'Your bio as you typed it, and the photos you pick, shrunk and without their location.',
  'Who receives it': `Both go through our server to ${providerName}, whose own policy covers its side. Our server discards them once it has answered. You can withdraw your consent in Settings.`,
  'What our server keeps':
    'To apply the hourly limit, it briefly counts your AI requests under a scrambled subscription id. It sees your network address while it answers, and does not record it.',
  'Anonymous benchmarks':
    'This is off unless you turn it on. Once a week it sends six stage counts, the week and a random id, which we keep to improve the benchmarks. Turning it off discards the id, so those counts can no longer be linked to your phone.',
  Payments: 'Your app store handles payment. We never see your card.',
  Deleting:
    'Delete all data, in Settings, erases your log from this phone. Earlier cloud backups are yours to remove in your phone’s settings.',
});

/** Returns no section until the publisher has set one of the values. */
const buildOperatorSection = ({ name, contactEmail, policyDate }) => {
  const lines = [
    name && `Dateward is run by ${name}.`,
    contactEmail && `Contact: ${contactEmail}`,
    policyDate && `Last updated ${formatDate(parseISO(policyDate))}.`,
  ].filter(Boolean);
  return lines.length > 0 ? { 'Who we are': lines.join('\n') } : {};
};

/** Returns each page's title, and its paragraphs keyed by heading. */
export const buildLegalPages = ({ aiProviderName, operator }) => ({
  terms: {
    title: 'Terms of use',
    sections: { ...TERMS_SECTIONS, ...buildOperatorSection(operator) },
  },
  privacy: {
    title: 'Privacy policy',
    sections: {
      ...buildPrivacySections(aiProviderName ?? 'an AI provider'),
      ...buildOperatorSection(operator),
    },
  },
});
