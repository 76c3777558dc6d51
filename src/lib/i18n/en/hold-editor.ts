export const holdEditor = {
  canvas: 'Wall photo with hold markers',
  tool: 'Tool',
  tools: { mark: 'Mark', rate: 'Rate', type: 'Type', erase: 'Erase' },
  rating: 'Rating',
  ratingLabel: '{{difficulty}}, {{name}}',
  /** Ordered by difficulty, from 1. */
  ratings: [
    { name: 'Jug', description: 'You could hang on it all day.' },
    { name: 'Good', description: 'A deep edge or a big pinch.' },
    { name: 'Fair', description: 'A one-pad edge or a kind sloper.' },
    { name: 'Poor', description: 'A small crimp or a real sloper.' },
    { name: 'Awful', description: 'Barely a hold, or a foot chip.' }
  ],
  type: 'Hold type',
  types: { any: 'Hands and feet', foot: 'Feet only' },
  instructions: {
    empty: 'Tap Suggest holds, or tap each hold yourself.',
    mark: 'Tap to add or select a hold. Pinch to zoom.',
    selected: 'Drag to move it. Pinch to resize it.',
    rate: 'Tap or sweep across holds like that. Two fingers pan.',
    type: 'Tap or sweep across holds to set their type.',
    erase: 'Tap or sweep across markers to remove them.'
  },
  hints: {
    EMPTY_START_ZONE: 'No low holds to start on yet.',
    EMPTY_END_ZONE: 'No holds near the top to finish on yet.',
    UNIFORM_DIFFICULTY: 'All rated the same. Use Rate for truer grades.'
  },
  smaller: 'Smaller',
  larger: 'Larger',
  deleteHold: 'Delete hold',
  tooFewHolds: 'Add at least {{min}} holds',
  remainingHolds: '{{count}} more to go.',
  tooManyHolds: 'A wall can have at most {{max, number}} holds',
  suggest: 'Suggest holds',
  suggesting: 'Finding holds…',
  suggested_one: 'Found {{count}} hold',
  suggested_other: 'Found {{count}} holds',
  nothingSuggested: 'No new holds found',
  nothingSuggestedHint: 'Tap a hold to mark it yourself.',
  suggestionFailed: "Couldn't look for holds in this photo"
} as const
