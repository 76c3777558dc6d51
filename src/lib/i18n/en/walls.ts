export const walls = {
  emptyTitle: 'No wall yet',
  emptyHint:
    'Photograph your wall and mark its holds once. After that, a new problem is two taps away.',
  addWall: 'Add wall',
  newWall: 'New wall',
  importWall: 'Import shared wall',
  tryExample: 'Try an example wall',
  exampleFailed: "Couldn't add the example wall",
  home: {
    generate: 'Generate',
    newProblem: 'New problem',
    problems: 'Problems',
    share: 'Share',
    editWall: 'Edit wall',
    stats: 'Stats'
  }
} as const
