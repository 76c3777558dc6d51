export const common = {
  appName: 'Spraysmith',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  help: 'Help',
  moreActions: 'More actions',
  pro: 'Pro',
  redo: 'Redo',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  lowest: 'Lowest {{label}}',
  highest: 'Highest {{label}}',
  tooLong: 'Use at most {{max}} characters',
  writeFailed: "Couldn't save",
  writeFailedHint: 'Nothing was lost. Free up some storage and try again.',
  holdCount_one: '{{count}} hold',
  holdCount_other: '{{count, number}} holds',
  moveCount_one: '{{count}} move',
  moveCount_other: '{{count}} moves',
  problemCount_one: '{{count}} problem',
  problemCount_other: '{{count, number}} problems',
  ascentCount_one: '{{count}} ascent',
  ascentCount_other: '{{count, number}} ascents',
  angle: '{{angleDeg}}°',
  lengthUnits: { metric: 'm', imperial: 'ft' },
  roles: { start: 'Start', hand: 'Hand', foot: 'Foot', end: 'End' },
  wallTypes: {
    home: 'Home wall',
    spray: 'Spray wall',
    board: 'Woody board',
    training: 'Training board'
  },
  footRules: {
    marked: 'Marked feet',
    followHands: 'Feet follow hands',
    any: 'Any feet',
    none: 'No feet'
  },
  footRuleHints: {
    marked: 'Stand on the coloured holds only.',
    followHands: 'Stand only on the holds that your hands use.',
    any: 'Stand on any hold on the wall.',
    none: 'Campus it: hands only.'
  },
  tabs: { walls: 'Walls', logbook: 'Logbook', settings: 'Settings' },
  fitWall: 'Fit wall',
  photoMissing: 'Photo missing',
  missingHold: 'Missing hold',
  deletedItem: {
    title: 'No longer here',
    hint: 'It was deleted from this phone.'
  },
  unsavedChanges: {
    title: 'Discard changes?',
    hint: "Your changes haven't been saved.",
    keepEditing: 'Keep editing'
  }
} as const
