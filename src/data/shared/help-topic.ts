export const HELP_GROUPS = [
  { name: 'wall', topics: ['photographing', 'supportedWalls', 'ratingHolds'] },
  {
    name: 'problems',
    topics: [
      'problemRules',
      'generating',
      'grades',
      'editing',
      'sorting',
      'logging'
    ]
  },
  { name: 'pro', topics: ['pro', 'generationRules', 'statistics'] },
  { name: 'app', topics: ['sharing', 'backup', 'safety', 'privacy'] }
] as const

export type HelpTopic = (typeof HELP_GROUPS)[number]['topics'][number]
