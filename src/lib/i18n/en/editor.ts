export const editor = {
  canvasLabel:
    'The wall. To set holds with a screen reader, choose Holds as a list under More actions.',
  name: 'Problem name',
  randomName: 'Another random name',
  gradeButton: 'Grade {{grade}}, change grade and tags',
  statuses: { new: 'New', edited: 'Edited', saved: 'Saved' },
  saveLabels: {
    new: 'Save, new problem',
    edited: 'Save, edited',
    saved: 'Saved'
  },
  saveAsCopy: 'Save as copy',
  savedCopy: 'Saved as a copy',
  estimate: 'Estimate {{grade}}',
  noEstimate: 'Mark two holds to get an estimate',
  longestMove: 'longest {{distance}}',
  beyondReach: 'A {{distance}} move is beyond your {{reach}} reach.',
  replaced_one: 'Swapped {{count}} hold.',
  replaced_other: 'Swapped {{count}} holds.',
  missingHold: 'Missing hold: tap its cross, or another hold.',
  tapAction: 'What a tap does',
  cycle: 'Cycle',
  roleCount: '{{role}} {{holdCount}}',
  tapHints: {
    cycle: 'Tap a hold for start, hand, foot, end or off.',
    start: 'Tap one or two holds to start on.',
    hand: 'Tap holds for hands and feet.',
    foot: 'Tap holds for feet only.',
    end: 'Tap one or two holds to finish on.'
  },
  easier: 'Easier',
  harder: 'Harder',
  noAdjustment: {
    easier: 'No nearby holds make it easier',
    harder: 'No nearby holds make it harder'
  },
  regenerate: 'Regenerate',
  moveNumbers: 'Move numbers',
  holdList: 'Holds as a list',
  holdPosition: '{{height}} up, {{offset}} from the left',
  holdRating: 'Rated {{difficulty}} of 5',
  clearHolds: 'Clear holds',
  errors: {
    NO_NAME: 'Give it a name.',
    NAME_TOO_LONG: 'Keep the name to {{maxNameLength}} characters.',
    NO_START_HOLD: 'Add a start hold.',
    TOO_MANY_START_HOLDS: 'Use at most 2 start holds.',
    NO_END_HOLD: 'Add an end hold.',
    TOO_MANY_END_HOLDS: 'Use at most 2 end holds.',
    END_NOT_ABOVE_START: 'End above the lowest start hold.'
  },
  details: {
    title: 'Grade and tags',
    followsEstimate: 'Follows the estimate',
    setByUser: 'Set by you',
    useEstimate: 'Use the estimate ({{grade}})',
    learningHint: 'Grades that you set teach the estimate about this wall.',
    tags: 'Tags',
    proFields: 'Tags and foot rule',
    generationRules: 'Generated with'
  },
  draft: {
    title: 'Unsaved edits',
    resume: 'Continue',
    resumeLabel: 'Continue editing {{name}}'
  }
} as const
