import { helpTopics } from './help-topics'

export const help = {
  groups: {
    wall: 'Your wall',
    problems: 'Problems',
    pro: 'Pro',
    app: 'The app'
  },
  tips: 'Good to know',
  related: 'More help',
  allTopics: 'All topics',
  gradeScales: 'V scale and Font',
  tapCycle: { title: 'Each tap moves one step', off: 'Off' },
  zones: {
    title: 'Where a problem goes',
    end: { title: 'Ends at the top', text: 'In the highest 15% of the wall' },
    hand: {
      title: 'Moves within reach',
      text: 'Never too far for your arm span'
    },
    start: { title: 'Starts low', text: 'In the lowest 30%, with feet below' }
  },
  topics: helpTopics
} as const
