export const tags = {
  title: 'Tags',
  empty: 'No tags yet. Add one to group problems by style or purpose.',
  newTag: 'New tag',
  placeholder: 'For example, Crimpy',
  add: 'Add tag',
  name: 'Tag name',
  saveName: 'Save tag name',
  discardTitle: 'Discard this tag name?',
  discardMessage: "You typed it but haven't added it. Your other changes stay.",
  manage: 'Rename or delete tags',
  finishManaging: 'Back to choosing tags',
  rename: 'Rename {{name}}',
  delete: 'Delete {{name}}',
  deleteTitle: 'Delete the tag “{{name}}”?',
  deleteMessage: 'It comes off every problem that has it. The problems stay.',
  nameTaken: 'You already have a tag with this name'
} as const
