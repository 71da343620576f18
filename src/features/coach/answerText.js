export const MOVE_TYPE_LABELS = {
  open: 'Write first',
  deepen: 'Go deeper',
  follow_up_once: 'Follow up once',
  wait: 'Wait',
  ask_out: 'Ask them out',
  make_specific: 'Make it a plan',
  confirm: 'Confirm the date',
  second_date: 'A second date',
  stop: 'Let it go',
  report: 'Stop and report',
};

export const LOG_ACTION_LABELS = {
  opened: 'I wrote: log Opened',
  asked_out: 'I asked: log Asked out',
  schedule: 'Date is set',
  extend: 'Still talking',
  end: 'Ended here',
};

export const HELP_TITLE =
  'This matters more than any match. Please talk to someone now.';

export const TOO_LARGE_HINT =
  'Shorten the conversation or your question, then ask again.';

/** The preselected question after "Add what’s new". */
export const UPDATE_QUESTION = 'What now?';
