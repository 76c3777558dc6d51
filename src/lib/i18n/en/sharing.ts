export const sharing = {
  code: {
    label: 'Share code',
    copy: 'Copy',
    copied: 'Code copied',
    send: 'Send',
    failed: "Couldn't pass on the code",
    message:
      'Climb on my wall "{{name}}" in Spraysmith. Import it with the code {{code}}, or open {{link}}'
  },
  stop: {
    action: 'Stop sharing',
    title: 'Stop sharing?',
    message:
      'The code stops working. People who already imported the wall keep their copy.',
    done: 'Sharing stopped'
  },
  share: {
    title: 'Share',
    checking: 'Checking this wall',
    submit: 'Share wall',
    signInAndSubmit: 'Sign in to share',
    submitAgain: 'Share latest version',
    uploading: 'Uploading…',
    openAccount: 'Manage shared walls',
    included: {
      title: 'Photo and holds',
      text: 'Anyone with the code can import a copy of the wall as it is now.'
    },
    excluded: {
      title: 'Your climbing stays private',
      text: 'Problems, ascents and notes are not shared.'
    },
    codeHint: 'Friends enter it under Import shared wall.',
    notices: {
      outdated: {
        title: 'This code has an older version',
        hint: 'The latest version gets a new code. This one works until you stop it, here or in Account.'
      },
      stopped: {
        title: 'Sharing was stopped',
        hint: "This wall's earlier code no longer works."
      },
      otherAccount: {
        title: 'Shared from another account',
        hint: 'Sign in to that account to see or stop its code, or share the wall again from this one.'
      },
      unverified: {
        title: 'This wall was shared before',
        hint: 'Sign in to see whether its code still works.'
      }
    },
    photoMissingHint: 'A wall needs its photo to be shared.',
    replaceImage: 'Replace image'
  },
  import: {
    title: 'Import wall',
    codeTitle: 'Got a share code?',
    codeHint: "Enter it to see the wall before it's added to this phone.",
    codePlaceholder: 'XXXX-XXXX',
    incompleteCode: 'Enter the {{length}} letters and numbers of the code',
    find: 'Find wall',
    previewTitle: 'You get your own copy',
    previewHint:
      'The photo and holds are ready to set on. Problems and ascents are not included.',
    submit: 'Import wall',
    changeCode: 'Use another code',
    done: 'Wall imported',
    failed: "Couldn't import the wall. Nothing was added."
  },
  report: {
    action: 'Report this wall',
    reasonLabel: "What's wrong with it?",
    reasons: {
      offensive: 'Offensive photo or name',
      privacy: "Someone's private information",
      spam: 'Spam, or not a wall',
      other: 'Something else'
    },
    reasonRequired: 'Choose a reason',
    noteLabel: 'Details (optional)',
    submit: 'Send report',
    done: 'Report sent',
    doneHint: "Thanks. We'll take a look.",
    failed: 'Report not sent'
  }
} as const
