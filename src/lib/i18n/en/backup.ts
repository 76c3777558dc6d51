export const backup = {
  title: 'Backup',
  contents: 'On this phone',
  counts: {
    walls_one: 'Wall',
    walls_other: 'Walls',
    problems_one: 'Problem',
    problems_other: 'Problems',
    ascents_one: 'Ascent',
    ascents_other: 'Ascents'
  },
  hint: 'A backup is one file with your walls, photos, problems, ascents, tags and rules. Keep it somewhere other than this phone.',
  emptyHint:
    'Nothing to back up yet. If you have a backup from another phone, restore it below.',
  save: 'Save a backup',
  exporting: 'Preparing your file…',
  reading: 'Checking the backup…',
  fileFailed:
    "Couldn't read or write the file. Check your free storage and try again.",
  exportTooLarge: {
    title: 'Too much for one backup',
    hint: 'A backup holds up to {{megabytes}} MB. Delete a wall that you no longer use, then try again.'
  },
  restore: {
    section: 'Restore',
    action: 'Restore from a backup',
    hint: 'You choose which walls to add. Nothing on this phone is overwritten.',
    title: 'Choose walls',
    createdAt: 'Backup of {{date}}',
    alreadyOnPhone: 'Already on this phone',
    copyHint:
      'Each chosen wall is added as a new wall, beside the ones you have.',
    unfinished: 'Setup not finished',
    confirm_zero: 'Restore',
    confirm_one: 'Restore {{count}} wall',
    confirm_other: 'Restore {{count}} walls',
    copyingPhotos: 'Copying photos…',
    savingWalls: 'Saving your logbook…',
    done_one: '{{count}} wall restored',
    done_other: '{{count}} walls restored',
    failed:
      "Couldn't restore. Nothing was changed. Free up some storage and try again."
  },
  fileErrors: {
    TRUNCATED: {
      title: 'This backup is incomplete',
      hint: 'The file was cut short. Download or copy it again.'
    },
    CORRUPT: {
      title: 'This backup is damaged',
      hint: 'Try another copy of it, or an earlier backup.'
    },
    UNKNOWN_FORMAT: {
      title: "This isn't a Spraysmith backup",
      hint: 'Choose the zip file whose name starts with spraysmith-backup.'
    },
    NEWER_VERSION: {
      title: 'This backup is from a newer Spraysmith',
      hint: 'Update the app, then try again.'
    },
    TOO_LARGE: {
      title: 'This file is too large',
      hint: 'A backup holds up to {{megabytes}} MB, zipped or unzipped.'
    }
  },
  csv: {
    section: 'Spreadsheet',
    action: 'Export logbook as CSV',
    hint: "One row for each ascent, for Excel, Numbers or Google Sheets. It can't be restored.",
    empty: 'No ascents to export yet',
    columns: {
      date: 'Date',
      wall: 'Wall',
      angle: 'Angle',
      problem: 'Problem',
      grade: 'Grade',
      result: 'Result',
      attempts: 'Attempts',
      note: 'Note'
    }
  }
} as const
