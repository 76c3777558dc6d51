export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signOut: 'Sign out',
  signedIn: 'Signed in',
  signedOut: 'Signed out',
  sessionEnded: 'You were signed out',
  signedOutTitle: "You're not signed in",
  signedOutHint: 'You only need an account to share and import walls.',
  emailStep: {
    title: 'Sign in with your email',
    hint: "Sharing and importing walls need a free account. We'll email you a {{length}}-digit code to sign in or create one.",
    label: 'Email',
    placeholder: 'you@example.com',
    invalid: 'Enter an email address, like you@example.com',
    submit: 'Send code'
  },
  codeStep: {
    title: 'Check your email',
    hint: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Sign-in code',
    paste: 'Paste code',
    nothingToPaste: 'Copy the code from the email first',
    resend: 'Resend code',
    resent: 'New code sent',
    changeEmail: 'Change email'
  },
  shares: {
    title: 'Shared walls',
    footer:
      '{{shareCount}} of {{max}} shares used. A code works until you stop sharing it, even if you delete the wall from this phone.',
    emptyTitle: 'Nothing shared yet',
    emptyHint: "Choose Share in a wall's menu to get a code.",
    loading: 'Loading your shares…',
    actions: 'Actions for {{name}}, {{code}}'
  },
  deletion: {
    action: 'Delete account',
    footer: 'Your walls, problems, logbook and Pro stay on this phone.',
    title: 'Delete your account?',
    message:
      'This deletes {{email}} and its shared walls for good, and their codes stop working. Everything on this phone stays.',
    done: 'Account deleted'
  },
  errors: {
    offline: {
      title: 'Needs connection',
      hint: 'Try again when you are online. Your walls and problems work without it.'
    },
    unreachable: {
      title: 'Needs connection',
      hint: "The server didn't answer. Check your signal and try again."
    },
    unauthorized: {
      title: 'Sign in to continue',
      hint: 'Sharing and importing walls need an account.'
    },
    notFound: {
      title: 'Code not found',
      hint: 'Check the code, or ask its owner for a new one.'
    },
    invalidCode: {
      title: 'That code is wrong or has expired',
      hint: 'Use the code in the latest email, or resend it.'
    },
    invalidInput: {
      title: "The server didn't accept that",
      hint: 'Check the details, update the app and try again.'
    },
    rateLimited: {
      title: 'Too many tries',
      hint: 'Wait a little and try again.'
    },
    quotaExceeded: {
      title: 'You have {{maxShareCount}} shared walls',
      hint: 'That is the limit. Stop sharing one in Account first.'
    },
    tooLarge: {
      title: 'This wall is too big to share',
      hint: 'The limit is {{maxUploadMegabytes}} MB. Replace its photo with a smaller one.'
    },
    server: {
      title: 'The server is having trouble',
      hint: 'Nothing on this phone changed. Try again in a few minutes.'
    },
    malformedResponse: {
      title: "Couldn't read the server's answer",
      hint: 'If this Wi-Fi has a login page, finish that first. Otherwise, update the app.'
    },
    storage: {
      title: "Couldn't update your sign-in on this phone",
      hint: 'Restart the app and try again.'
    },
    unexpected: { title: 'Something went wrong', hint: 'Try again.' }
  },
  retryAfter: 'Try again in {{delay}}.'
} as const
