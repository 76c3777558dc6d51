export const generate = {
  title: 'Generate',
  grade: 'Grade',
  gradeRange: 'This wall gives about {{range}}',
  noGradeRange: 'No grade fits these settings',
  length: 'Length',
  lengths: { short: 'Short', medium: 'Medium', long: 'Long' },
  moveRange: '{{min}}–{{max}} moves',
  running: 'Setting your problem…',
  failed: "Couldn't build a climb with these settings. Loosen the parameters.",
  tryNearest: 'Try {{grade}} · {{length}}',
  conflictingRules: 'Check these rules: {{rules}}.',
  causes: {
    NO_START_HOLDS: 'There are no hand holds near the bottom to start on.',
    NO_END_HOLDS: 'There are no holds near the top to finish on.',
    TOO_FEW_HOLDS:
      'Too few holds for this length: it needs {{minHoldCount}} hand holds and can use {{holdCount}}.',
    GAP_BEYOND_REACH: 'Every way up has a gap beyond your reach of {{reach}}.',
    TOO_FEW_MOVES:
      'With a reach of {{reach}}, the top is at least {{minMoveCount}} moves away.',
    GRADE_TOO_LOW: 'This wall has nothing that easy at this length.',
    GRADE_TOO_HIGH: 'This wall has nothing that hard at this length.',
    NO_MATCH: 'No line on this wall fits this grade and length together.',
    FORCED_HOLD_EXCLUDED: 'One hold is both chosen and avoided.',
    FORCED_HOLD_IS_FOOT_TYPE: 'A chosen start or end is a foot-only hold.',
    FORCED_HOLD_OUTSIDE_DIFFICULTY:
      'A chosen hold is rated {{difficulty}}, but hand holds are limited to {{range}}.',
    FORCED_FOOT_UNUSABLE: 'A chosen foot hold has no hand hold above it.',
    FORCED_HOLD_OFF_PATH: 'A chosen hold is too far from your path.',
    FORCED_END_NOT_ABOVE_START: "The chosen end isn't above the chosen start.",
    TOO_MANY_FORCED_HOLDS:
      'You chose {{holdCount}} {{role}} holds, and only {{maxHoldCount}} fit.',
    FOOT_RULE_MARKS_NO_FEET:
      '"{{footRule}}" marks no foot holds, but another rule asks for some.',
    TOO_FEW_FOOT_HOLDS:
      'Too few foot holds: you asked for {{minHoldCount}}, and the rules allow {{holdCount}}.'
  }
} as const
