export const MET_UP_TEMPLATES = [
  {
    id: 'met_up_review_plans',
    title: 'See where plans fall through',
    summary: 'Separate a no from a loose plan',
    durationDays: 2,
    needsLiveChat: false,
    steps: [
      'List your last few invitations that did not become a date.',
      'Sort them: a no, a yes with no day set, or a cancellation.',
      'Let each no stand. For the rest, note what you could have settled sooner.',
    ],
  },
  {
    id: 'met_up_settle_details',
    title: 'Turn a yes into a time',
    summary: 'Settle the details the same day',
    durationDays: 5,
    needsLiveChat: true,
    steps: [
      'When someone says yes, offer two specific times.',
      'Agree on the day, hour and place in that same conversation.',
      'Put it in your calendar, and book if the place needs it.',
    ],
  },
  {
    id: 'met_up_comfortable_plan',
    title: 'Make it easy to show up',
    summary: 'Short, public and convenient for them',
    durationDays: 5,
    needsLiveChat: true,
    steps: [
      'Ask which part of town suits them. You do not need their address.',
      'Suggest about an hour, somewhere busy, and arrive separately.',
      'Welcome a call first, or a change of place, if they would prefer it.',
    ],
  },
  {
    id: 'met_up_scout_places',
    title: 'Scout three places',
    summary: 'Never lose a date to logistics',
    durationDays: 7,
    needsLiveChat: false,
    steps: [
      'Find a daytime spot, an evening spot and one that works without alcohol.',
      'Check that each is public, affordable and near transport.',
      'Visit one at date time, to see whether you can get a seat and talk.',
    ],
  },
  {
    id: 'met_up_confirm',
    title: 'Confirm the day before',
    summary: 'Leave no doubt that it is on',
    durationDays: 7,
    needsLiveChat: true,
    steps: [
      'Once a date is set, stay in light touch until then.',
      'Confirm the time and place once, the day before.',
      'If they cancel and offer another day, take it. If they offer none, let it go.',
    ],
  },
  {
    id: 'met_up_soon',
    title: 'Meet while it is fresh',
    summary: 'Within three weeks of matching',
    durationDays: 7,
    needsLiveChat: true,
    steps: [
      'Check in your Log when each live chat began.',
      'Clear two slots in the next seven days, one of them in daytime.',
      'Offer those before anything further out, and go slower if they want to.',
    ],
  },
];
