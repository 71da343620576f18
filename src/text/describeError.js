import { formatCount } from './formatNumbers';

const describeRetryDelay = seconds =>
  seconds
    ? `in ${formatCount(Math.ceil(seconds / 60), 'minute')}`
    : 'in an hour';

const DESCRIPTIONS = {
  read_failed: () => ({
    title: 'Your log didn’t open',
    body: 'Nothing was changed or deleted. Check that your phone has free space, then try again.',
  }),
  database_too_new: () => ({
    title: 'Update Dateward to open your log',
    body: 'It was saved by a newer version of the app. Nothing was changed or deleted.',
  }),
  write_failed: () => ({
    title: 'That didn’t save',
    body: 'Check that your phone has free space, then try again.',
  }),
  erasure_incomplete: () => ({
    title: 'Your log is deleted, but the clean-up didn’t finish',
    body: 'Check that your phone has free space, then delete all data once more.',
  }),
  nickname_taken: ({ nickname }) => ({
    title: 'That nickname is taken',
    body: `You already have a match called ${nickname}. Add a detail in brackets, like (gym), to tell them apart.`,
  }),
  quota_exceeded: () => ({
    title: 'You’ve used this week’s free missions',
    body: 'You can deploy the next one on Monday.',
  }),
  stage_has_mission: () => ({
    title: 'That stage already has a mission',
    body: 'Complete or abandon it to start the next.',
  }),
  offline: () => ({
    title: 'Needs a connection',
    body: 'We couldn’t get through. Check your signal and try once more.',
  }),
  server_failed: () => ({
    title: 'Try again',
    body: 'Something went wrong on our side. Nothing you entered is lost.',
  }),
  rate_limited: ({ retryAfterSeconds }) => ({
    title: 'You’ve reached the hourly limit',
    body: `Come back ${describeRetryDelay(retryAfterSeconds)}.`,
  }),
  request_invalid: () => ({
    title: 'We couldn’t read that',
    body: 'Check what you entered and try again. If it keeps happening, update Dateward.',
  }),
  request_too_large: () => ({
    title: 'That was too much to send',
    body: 'Shorten it and try again.',
  }),
  not_entitled: () => ({
    title: 'We couldn’t confirm your Pro subscription',
    body: 'If you’ve paid, restore your purchases.',
  }),
  billing_unavailable: () => ({
    title: 'Pro isn’t on sale yet',
    body: 'This version of Dateward can’t take payments. Everything free works as usual.',
  }),
  purchase_failed: () => ({
    title: 'The purchase didn’t go through',
    body: 'Check your payment method in your app store, then try again.',
  }),
  nothing_to_restore: () => ({
    title: 'Nothing to restore',
    body: 'This app store account has no active subscription.',
  }),
  scheduling_failed: () => ({
    title: 'Your reminders weren’t set',
    body: 'Dateward tries again the next time you open it.',
  }),
  link_failed: ({ host }) => ({
    title: 'That link didn’t open',
    body: `Go to ${host} in your browser.`,
  }),
  photo_library_failed: () => ({
    title: 'Your photo library didn’t open',
    body: 'Check Dateward’s access to photos in your phone’s settings.',
  }),
  photos_unreadable: ({ failedCount }) => ({
    title: `${formatCount(failedCount, 'photo')} couldn’t be read`,
    body: 'Any others were added.',
  }),
};

/** Returns `{ title, body }` in the user's words. */
export const describeErrorCode = (code, details) =>
  DESCRIPTIONS[code]?.(details) ?? {
    title: 'Something went wrong',
    body: 'Your log is safe. Please try again.',
  };

/** The error's own message is never shown. */
export const describeError = error =>
  describeErrorCode(error.code, error.details);
