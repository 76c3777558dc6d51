export const problemDetail = {
  title: 'Problem',
  rules: 'Rules',
  roleRules: {
    start: 'Both hands on green: one on each hold, or matched on one.',
    hand: 'Blue holds are for hands and feet.',
    foot: 'Yellow holds are for feet only.',
    end: 'Hold red with both hands for a couple of seconds.'
  },
  wallLabel: '{{name}} on the wall',
  previous: 'Previous problem',
  next: 'Next problem',
  estimatedGrade: 'Estimated grade',
  manualGrade: 'Your grade',
  history: 'Ascents',
  noAscents: 'No ascents yet',
  noAscentsHint: 'Give it a go, then log a send or a project.',
  missingHoldHint: 'A hold was taken off the wall. Edit the problem to fix it.',
  showOlder: 'Show older ascents',
  duplicate: 'Duplicate',
  duplicated: 'Copy saved',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage_zero: "It has no ascents. This can't be undone.",
  deleteMessage_one: "Its {{count}} ascent goes with it. This can't be undone.",
  deleteMessage_other:
    "Its {{count}} ascents go with it. This can't be undone.",
  deleted: 'Problem deleted'
} as const
