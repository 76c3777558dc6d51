export const settings = {
  pro: {
    offer: 'Advanced generation, stats, the wall editor and tags',
    unlocked: 'Unlocked. Thanks for your support.'
  },
  climbing: 'Climbing',
  units: 'Units',
  unitNames: { metric: 'Metres', imperial: 'Feet' },
  gradeScale: 'Grade scale',
  gradeScaleNames: { v: 'V scale', font: 'Font' },
  armSpan: 'Arm span',
  armSpanHint:
    'Arm span is fingertip to fingertip. Generated moves stay within your reach.',
  feetAndInches: '{{feet}} ft {{inches}} in',
  data: 'Your data',
  backupHint: 'Save, restore or export your logbook',
  signIn: 'Sign in',
  signInHint: 'Only needed for sharing walls',
  account: 'Account',
  about: 'About',
  privacy: 'Privacy',
  version: 'Version'
} as const
