/** What a free user sees in place of an answer, by leak stage. */
export const COACH_EXAMPLES = {
  opened: {
    chatLines: [
      'Their profile: has killed 11 houseplants, and says cereal is soup.',
    ],
    question: 'What could I open on?',
    moveType: 'open',
    answer:
      'Write today, and take a side on the cereal.\n\nThey put an opinion there to be argued with. One light line that is easy to answer beats a perfect one next week.',
  },
  replied: {
    chatLines: ['Me: hey, how’s it going?', 'Five days, no reply.'],
    question: 'Should I follow up?',
    moveType: 'follow_up_once',
    answer:
      'Try once more, with something from their profile.\n\nA plain hello leaves all the work to them. Pick one detail, don’t mention the silence, and then leave it.',
  },
  sustained: {
    chatLines: [
      'Them: drove three hours for an old piano lol',
      'Me: nice. What do you do for work?',
    ],
    question: 'Why did it stall?',
    moveType: 'deepen',
    answer:
      'Go back to the piano.\n\nThey handed you a story and you changed the subject. Be curious about it, then offer something of your own.',
  },
  asked_out: {
    chatLines: [
      'Me: how was the pottery class?',
      'Them: going back Saturday. Any plans?',
    ],
    question: 'Is it time to ask?',
    moveType: 'ask_out',
    answer:
      'Ask now, for Saturday after the class.\n\nThey asked about your weekend, which is an opening. Answer it briefly, then offer one easy plan nearby.',
  },
  met_up: {
    chatLines: [
      'Me: we should get a drink sometime',
      'Them: yes, I’d love that!',
    ],
    question: 'Do I wait for them to pick a day?',
    moveType: 'make_specific',
    answer:
      'Turn that yes into a day and a place.\n\nA date with no day rarely happens. Offer one evening this week, somewhere public and easy for them to reach.',
  },
};
