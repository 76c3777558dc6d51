export const HELP_TOPICS = [
  'photographing',
  'supportedWalls',
  'ratingHolds',
  'problemRules',
  'generating',
  'grades',
  'editing',
  'sorting',
  'logging',
  'sharing',
  'pro',
  'backup',
  'safety',
  'privacy'
] as const
export type HelpTopic = (typeof HELP_TOPICS)[number]
