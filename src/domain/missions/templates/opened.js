export const OPENED_TEMPLATES = [
  {
    id: 'opened_daily_slot',
    title: 'Book ten minutes a day',
    summary: 'Decide when you write, once',
    durationDays: 3,
    needsLiveChat: false,
    steps: [
      'Choose a calm moment that happens daily, such as just after dinner.',
      'Set a repeating reminder for it.',
      'Each day in that slot, check for new matches before you swipe.',
    ],
  },
  {
    id: 'opened_within_a_day',
    title: 'Write within a day',
    summary: 'Reach them while they remember you',
    durationDays: 5,
    needsLiveChat: true,
    steps: [
      'Log each new match as soon as you see it.',
      'Send your first message before that time tomorrow.',
      'Each night, check your Log for anyone still at Matched.',
    ],
  },
  {
    id: 'opened_clear_backlog',
    title: 'Clear the backlog',
    summary: 'Give every waiting match a decision',
    durationDays: 2,
    needsLiveChat: true,
    steps: [
      'Reread the profile of each match you have not written to.',
      'Write to those you would like to meet, newest first. Skip the apology for being late.',
      'Mark the others as ended, and let them go.',
    ],
  },
  {
    id: 'opened_time_limit',
    title: 'Two minutes, then send',
    summary: 'Stop polishing first messages',
    durationDays: 4,
    needsLiveChat: true,
    steps: [
      'Start a two-minute timer when you open a new match’s profile.',
      'Write a sentence or two on the first detail that interests you.',
      'Reread it once, and send it before the timer ends.',
    ],
  },
  {
    id: 'opened_find_obstacle',
    title: 'Find what stops you',
    summary: 'Name the reason you do not write',
    durationDays: 2,
    needsLiveChat: false,
    steps: [
      'Think of the last three matches you never wrote to.',
      'Note the honest reason for each: no time, no idea, nerves or no interest.',
      'Take the commonest one, and write down what you will do the next time it comes up.',
    ],
  },
  {
    id: 'opened_selective_swiping',
    title: 'Swipe like you mean it',
    summary: 'Match only with people you would write to',
    durationDays: 7,
    needsLiveChat: false,
    steps: [
      'Read the whole profile before each like.',
      'Like it only if you can name one thing you would ask about.',
      'Stop swiping whenever two matches are waiting to hear from you.',
    ],
  },
];
