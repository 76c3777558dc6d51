export const walls = {
  emptyTitle: 'No wall yet',
  emptyHint: 'Photograph your wall once, then get a new problem in two taps.',
  addWall: 'Add wall',
  newWall: 'New wall',
  importWall: 'Import shared wall',
  tryExample: 'Try an example wall',
  exampleFailed: "Couldn't add the example wall",
  draft: {
    untitled: 'Unfinished wall',
    continueSetup: 'Continue setup',
    discard: 'Discard draft',
    discardTitle: 'Discard this wall?',
    discardMessage: 'Its photo and the holds that you marked are deleted.'
  },
  home: {
    generate: 'Generate',
    newProblem: 'New problem',
    problems: 'Problems',
    share: 'Share',
    stats: 'Stats'
  }
} as const
