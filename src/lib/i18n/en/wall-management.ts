export const wallManagement = {
  saved: 'Wall saved',
  contents: '{{holds}}, {{problems}} and {{ascents}}',
  sharedCopyRemains:
    'The copy that you shared stays online. You can stop sharing it in Settings, under Account.',
  backUpFirst: 'Back up first',
  details: { title: 'Wall details' },
  reset: {
    title: 'Reset wall',
    pending: 'Resetting…',
    message:
      "This deletes {{contents}}, and starts the setup again. The wall keeps its name, size and angle. You can't undo it.",
    keyword: 'RESET',
    prompt: 'Type {{keyword}} to confirm'
  },
  delete: {
    title: 'Delete wall',
    pending: 'Deleting…',
    question: 'Delete this wall?',
    message: "This deletes the wall with its {{contents}}. You can't undo it."
  },
  replaceImage: {
    title: 'Replace image',
    pickTitle: 'A new photo, the same holds',
    pickHint:
      'Photograph the whole wall, then mark the same four corners as before. Your markers and problems follow.',
    alignHint: 'Adjust them until the markers sit on their holds.'
  },
  editor: {
    title: 'Edit wall',
    affectedProblems_one: '{{count}} problem uses a removed hold',
    affectedProblems_other: '{{count}} problems use a removed hold',
    affectedHint_one:
      'It keeps its ascents, and shows "Missing hold" until you edit it.',
    affectedHint_other:
      'They keep their ascents, and show "Missing hold" until you edit them.',
    saveAnyway: 'Save anyway'
  }
} as const
