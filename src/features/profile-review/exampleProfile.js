/** The example that a free user sees. `review` has the shape of the API's response. */
export const EXAMPLE_PROFILE = {
  bio: 'Love travel, food and the gym. Trying to learn to make ramen. Just ask.',
  photos: [
    {
      label: 'Example photo 1: three people, far from the camera',
      background: 'border',
      foreground: 'control',
      figures: [
        { x: 16, scale: 0.4 },
        { x: 40, scale: 0.46 },
        { x: 64, scale: 0.38 },
      ],
    },
    {
      label: 'Example photo 2: one person, close up in good light',
      background: 'primaryTint',
      foreground: 'primary',
      figures: [{ x: 40, scale: 0.9 }],
    },
  ],
  review: {
    bioScore: 41,
    photoScores: [28, 82],
    fixes: [
      {
        photoIndex: null,
        text: 'Travel, food and the gym could be anyone. The ramen is yours, so open with it.',
      },
      {
        photoIndex: null,
        text: 'Swap “Just ask” for something easy to answer.',
      },
      {
        photoIndex: 0,
        text: 'Dim, far away, and nobody can tell which one is you. Drop it.',
      },
      {
        photoIndex: 1,
        text: 'Soft light and a clean background. Crop the space above your head.',
      },
    ],
    suggestedBio:
      'Trying to learn to make ramen, which is also why I need the gym. Where should I travel for a proper bowl?',
  },
};
