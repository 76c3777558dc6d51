export const problemList = {
  title: 'Problems',
  emptyTitle: 'No problems saved — generate one.',
  emptyHint: 'Or set your own, hold by hold.',
  generate: 'Generate',
  newProblem: 'New problem',
  noMatches: 'No matches',
  noMatchesHint: 'Try another name, or fewer filters.',
  showAll: 'Show all problems',
  search: 'Search problems',
  clearSearch: 'Clear search',
  fraction: '{{part}} of {{total}}',
  sources: { generated: 'Generated', manual: 'Manual' },
  sent_one: 'Sent',
  sent_other: 'Sent ×{{count}}',
  notSent: 'Not sent',
  sort: {
    button: 'Sort: {{order}}',
    reverse: 'Reverse order',
    modes: {
      newest: 'Newest',
      grade: 'Grade',
      name: 'Name',
      mostSent: 'Most sent'
    },
    orders: {
      newest: { descending: 'Newest first', ascending: 'Oldest first' },
      grade: { ascending: 'Easiest first', descending: 'Hardest first' },
      name: { ascending: 'Name A to Z', descending: 'Name Z to A' },
      mostSent: { descending: 'Most sent first', ascending: 'Least sent first' }
    }
  },
  filters: {
    title: 'Filters',
    remove: 'Remove filter: {{label}}',
    apply_zero: 'No matches',
    apply_one: 'Show {{count}} problem',
    apply_other: 'Show {{count}} problems',
    grade: 'Grade',
    anyGrade: 'Any',
    status: 'Progress',
    statuses: {
      logged: 'Logged',
      notLogged: 'Not logged',
      sent: 'Sent',
      project: 'Project'
    },
    source: 'Source',
    noTags: 'Tag a problem from its menu, then find it here.',
    tagsAndRules: 'Tags and rules',
    footRule: 'Foot rule',
    ruleKind: 'Generation rules',
    ruleKinds: {
      forceHold: 'Chosen holds',
      excludeHold: 'Avoided holds',
      path: 'Drawn path',
      maxMoveDist: 'Longest move',
      handDifficulty: 'Hold rating',
      footCount: 'Number of feet',
      footTypeOnly: 'Foot-only holds'
    },
    holds: 'Holds',
    holdsHint: 'Pick them on the wall',
    holdsInstruction: 'Tap the holds that a problem must use.'
  }
} as const
