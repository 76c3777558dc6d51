import type { HelpTopic } from '@/data/shared/help-topic'

interface TopicText {
  title: string
  intro: string
  tips: { title: string; text: string }[]
}

export const helpTopics: Record<HelpTopic, TopicText> = {
  photographing: {
    title: 'Photographing a wall',
    intro: 'Every problem is drawn on this one photo, so it is worth a minute.',
    tips: [
      {
        title: 'Short of room?',
        text: 'Take it with your camera app on the wide lens, then use Choose photo.'
      },
      {
        title: 'Mark the real corners',
        text: 'Drag the four rings to the corners of the climbing surface. They correct the perspective, so that moves are measured properly.'
      },
      {
        title: 'Stop whenever you like',
        text: "A new wall's setup is kept. Tap Continue setup under Walls to carry on."
      },
      {
        title: 'Replacing the photo?',
        text: 'Mark the same four corners as before, then adjust them until the markers sit on their holds. Your problems follow.'
      }
    ]
  },
  supportedWalls: {
    title: 'Supported walls',
    intro:
      'Home walls, spray walls, Woody boards and training boards all work, if they are mostly flat and fit in one photo.',
    tips: [
      {
        title: 'Height',
        text: 'Measure along the climbing surface, not straight up from the floor. It can be {{minHeight}} to {{maxHeight}}.'
      },
      {
        title: 'Width',
        text: "It's worked out from your photo, which can make an overhang look wider than it is. Check it with a tape, because it sets the length of sideways moves."
      },
      {
        title: 'Angle',
        text: 'From 0° for a vertical wall to 70° of overhang. With a kickboard, give the angle of the main panel.'
      },
      {
        title: 'Got a number wrong?',
        text: "Correct it under Wall details, in the wall's menu. Your saved grades stay as they are."
      },
      {
        title: 'Stripped the wall?',
        text: "Reset wall, in the wall's menu, starts the setup again. It deletes the wall's holds, problems and ascents, so back up first."
      }
    ]
  },
  ratingHolds: {
    title: 'Marking and rating holds',
    intro:
      'Rate each hold against the others on your wall. A rough rating is enough, and it makes the grades much truer.',
    tips: [
      {
        title: 'Mark',
        text: 'Tap Suggest holds, then tap any that it missed. You need at least 8. Drag a marker to move it. To resize one, tap it, then pinch it or use − and +.'
      },
      {
        title: 'Rate',
        text: 'Choose Rate and a rating, then tap or sweep across the holds that deserve it. A new hold takes the last rating that you chose, 2 at first.'
      },
      {
        title: 'Erase',
        text: 'Tap or sweep across markers to remove them. Undo brings them back.'
      },
      {
        title: 'Check before you finish',
        text: 'After Finish, changing holds takes a reset or Pro. Edit wall, in Pro, keeps your problems, and its Type tool marks holds as feet only.'
      }
    ]
  },
  problemRules: {
    title: 'Problem rules',
    intro:
      'Climb from green to red, using only the marked holds. Each colour has its own ring shape too.',
    tips: [
      {
        title: 'Foot rules',
        text: 'A problem with a foot rule, such as Any feet or No feet, says so in its rules. That rule comes before the colours.'
      },
      {
        title: 'A crossed-out hold',
        text: 'It was taken off the wall after the problem was set. Edit the problem to choose another.'
      }
    ]
  },
  generating: {
    title: 'Generating problems',
    intro:
      'Choose a grade and a length, then tap Generate. The problem joins your list only when you save it.',
    tips: [
      {
        title: 'Length',
        text: 'Short is 4–6 moves, medium 7–10 and long 11–15. On a small wall, a long problem also goes sideways and down.'
      },
      {
        title: 'Not quite right?',
        text: 'Regenerate gives a new line. Easier and Harder keep the line and swap a few holds.'
      },
      {
        title: 'Moves too big?',
        text: 'Set your arm span in Settings, and check the size of your wall in Wall details.'
      },
      {
        title: 'No problem found?',
        text: 'Not every wall has every grade. Stay inside the range shown above the slider, or try another length.'
      }
    ]
  },
  grades: {
    title: 'How grades are estimated',
    intro:
      "A grade comes from how good the holds are, how steep the wall is and how long the moves are. It's an estimate: your fingers have the last word.",
    tips: [
      {
        title: 'What it misses',
        text: "It can't tell which way a hold faces, or how a move suits you. Expect it to be a grade or two out at times."
      },
      {
        title: 'Teach it your wall',
        text: 'When a grade feels wrong, edit the problem and set your own. Each one moves later estimates on that wall towards your opinion.'
      },
      {
        title: 'Your grade stays',
        text: 'A grade that you set is never changed by editing holds, or by switching the scale in Settings.'
      }
    ]
  },
  editing: {
    title: 'Editing a problem',
    intro:
      'Tap a hold to change its colour, and pinch to zoom. To set several holds the same way, choose Start, Hand, Foot or End first.',
    tips: [
      {
        title: 'What a problem needs',
        text: 'One or two start holds, and one or two end holds above the lowest start.'
      },
      {
        title: 'The dot on Save',
        text: 'A filled dot means a new problem. A hollow one means that you edited a saved problem.'
      },
      {
        title: 'Name and grade',
        text: 'Type over the name, or roll the dice for another. Tap the grade to set your own.'
      },
      {
        title: 'Read the line',
        text: 'Move numbers, in the menu, shows the likely order of the holds. Holds as a list sets them without the photo.'
      },
      {
        title: 'Try things out',
        text: 'Undo takes back a change. Unsaved edits are still there if the app closes.'
      },
      {
        title: 'Already climbed it?',
        text: 'If you change the holds of a logged problem, Save as copy keeps the original with its ascents.'
      }
    ]
  },
  sorting: {
    title: 'Sorting and filtering',
    intro: "Find the right problems for today's session.",
    tips: [
      {
        title: 'Search',
        text: "Type any part of a name. Capitals and accents don't matter."
      },
      {
        title: 'Sort',
        text: 'By newest, grade, name or most sent, in either direction. Your choice is remembered.'
      },
      {
        title: 'Filter',
        text: 'By grade, by your progress, or by generated and manual problems. Logged means any ascent, and Project means tried but not yet sent.'
      },
      {
        title: 'More filters with Pro',
        text: 'Find problems by tag, by rule, or by the holds that they use.'
      }
    ]
  },
  logging: {
    title: 'Logging ascents',
    intro:
      'Open a problem and tap Log ascent. The Logbook tab collects your sessions from every wall, day by day.',
    tips: [
      {
        title: 'Sent, project or flash',
        text: "Sent means that you topped it, and Project that you're still trying. A send on your very first attempt shows as a flash."
      },
      { title: 'Forgot to log it?', text: 'Set the date to any earlier day.' },
      {
        title: 'Fix a mistake',
        text: "Tap an ascent in the problem's history to edit or delete it. Deleting a problem deletes its ascents too."
      },
      {
        title: 'Take it to a spreadsheet',
        text: 'Export logbook as CSV is in Settings, under Backup.'
      }
    ]
  },
  sharing: {
    title: 'Sharing a wall',
    intro:
      'Give friends a copy of your wall, ready to set on. You both need a connection and a free account.',
    tips: [
      {
        title: 'Share',
        text: "Choose Share in the wall's menu to get a code. It covers the photo, holds and wall details, never your problems, ascents or notes."
      },
      {
        title: 'Import',
        text: 'Choose Import shared wall under Walls and enter the code. The copy is yours, and works offline.'
      },
      {
        title: 'Changed the wall?',
        text: 'A code keeps the wall as it was. Share the latest version to get a new one.'
      },
      {
        title: 'Stop sharing',
        text: 'Do it from Share, or from your account in Settings. People who already imported the wall keep their copy.'
      }
    ]
  },
  pro: {
    title: 'Spraysmith Pro',
    intro:
      'One purchase adds these tools. Generating, editing, logging and backups are free, with no limit on problems.',
    tips: [
      {
        title: 'Holds and rules',
        text: 'On Generate, pick holds to use or avoid, draw the line with a finger, and limit the moves, hold ratings and feet.'
      },
      {
        title: 'Stats',
        text: "In the wall's menu: sends per week, your grade pyramid, and a heat map of how many saved problems use each hold."
      },
      {
        title: 'Edit wall',
        text: 'Move, add and re-rate holds, or replace the photo, without losing a problem.'
      },
      {
        title: 'Tags and filters',
        text: "Choose Tags in a problem's menu, then find problems by tag, rule or hold."
      },
      {
        title: 'New phone?',
        text: 'Tap Restore purchase in Settings, with the store account that bought Pro.'
      }
    ]
  },
  generationRules: {
    title: 'Choosing holds and rules',
    intro:
      'Steer what Generate sets. Each wall keeps its rules until you remove their chips, and they apply to Regenerate, Easier and Harder too.',
    tips: [
      {
        title: 'Use, Start, End and Avoid',
        text: 'Choose one, then tap holds. Tap a hold again to let it go. Your own start or end can be outside the usual zones.'
      },
      {
        title: 'Path',
        text: 'Draw the line with one finger, and the hand holds follow it. Draw again to replace it.'
      },
      {
        title: 'Moves and feet',
        text: 'Limit the longest move and the hold ratings, and choose a foot rule and how many foot holds you get.'
      },
      {
        title: 'No problem found?',
        text: "The message names any rules that clash. Tap a rule's chip to remove it."
      }
    ]
  },
  statistics: {
    title: 'Reading your stats',
    intro:
      'Stats cover one wall. The range that you choose applies to all three charts.',
    tips: [
      {
        title: 'Heat map',
        text: 'Each number counts the problems on that hold that you saved or climbed in the range. Tap a hold to list them. A dashed ring is an unused hold.'
      },
      {
        title: 'Sends per week',
        text: 'Under Progress. Every send counts, repeats too. Weeks start on Monday.'
      },
      {
        title: 'Grade pyramid',
        text: 'Each problem that you sent counts once, at the grade that it has now.'
      }
    ]
  },
  backup: {
    title: 'Backing up',
    intro:
      'Your logbook lives on this phone, not in your account. A backup keeps it safe if the phone is lost.',
    tips: [
      {
        title: 'Save a backup',
        text: 'Open Backup in Settings. Send the file to a cloud drive, a computer or your own email, and leave it zipped.'
      },
      {
        title: 'Restore',
        text: 'Pick the file, then choose its walls. They are added as new walls, so nothing on this phone is overwritten.'
      },
      {
        title: 'What it leaves out',
        text: 'Your settings, sign-in and Pro. On a new phone, sign in again and tap Restore purchase.'
      },
      {
        title: 'Logbook as CSV',
        text: 'For spreadsheets only. Text that starts with =, +, - or @ gets an apostrophe in front, so that it stays text.'
      }
    ]
  },
  safety: {
    title: 'Safety',
    intro:
      "Spraysmith can't see your mats, your bolts or how tired you are. Judge every problem yourself.",
    tips: []
  },
  privacy: {
    title: 'Privacy',
    intro:
      'Your walls, problems and logbook are stored on this phone. There are no adverts and no tracking.',
    tips: [
      {
        title: 'If you sign in',
        text: 'We store your email address and any wall report that you send. Delete account removes them, along with your shared walls.'
      },
      {
        title: 'If you share a wall',
        text: "We store its photo, holds and details until you stop sharing. Anyone signed in with the code can see them. The photo doesn't carry its location."
      },
      {
        title: 'If you buy Pro',
        text: 'The store takes the payment. We only check the receipt, and never see your card.'
      },
      {
        title: 'If something goes wrong',
        text: 'A report goes to Bugsnag with where it happened in the app, your phone model and a random id. It never has photos, notes, names, emails or codes.'
      }
    ]
  }
}
