export const logbook = {
  emptyTitle: 'Nothing logged yet',
  emptyHint:
    'Open a problem and tap Log ascent. Your sessions appear here, day by day.',
  openWalls: 'Go to your walls',
  noSends: 'No sends',
  hardestGrade: 'Hardest {{grade}}'
} as const
