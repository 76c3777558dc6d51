export const rules = {
  title: 'Holds and rules',
  remove: 'Remove rule: {{rule}}',
  none: 'No rules yet',
  toolsLabel: 'Tool',
  tools: {
    use: 'Use',
    start: 'Start',
    end: 'End',
    avoid: 'Avoid',
    path: 'Path'
  },
  toolHints: {
    use: 'Tap the holds that the problem must use.',
    start: 'Tap one or two holds to start on.',
    end: 'Tap one or two holds to finish on.',
    avoid: 'Tap the holds to leave out.',
    path: 'Draw the line with one finger.'
  },
  chips: {
    forceHold_one: 'Use {{count}} hold',
    forceHold_other: 'Use {{count}} holds',
    excludeHold_one: 'Avoid {{count}} hold',
    excludeHold_other: 'Avoid {{count}} holds',
    path: 'Drawn path',
    maxMoveDist: 'Moves up to {{distance}}',
    handDifficulty: 'Holds rated {{range}}',
    footCount_one: '{{count}} foot hold',
    footCount_other: '{{count}} foot holds',
    footTypeOnly: 'Foot-only holds as feet'
  },
  limits: {
    title: 'Moves and feet',
    maxMove: 'Longest move',
    noLimit: 'Full reach',
    handDifficulty: 'Hand hold rating',
    footRule: 'Foot rule',
    footCount: 'Number of foot holds',
    anyCount: 'Any',
    footTypeOnlyHint: 'Set which holds are foot-only in Edit wall.'
  }
} as const
