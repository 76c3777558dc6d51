export const statistics = {
  title: 'Stats',
  rangeLabel: 'Range',
  ranges: { days30: '30 days', days90: '90 days', allTime: 'All time' },
  viewLabel: 'View',
  views: { heatMap: 'Heat map', progress: 'Progress' },
  locked: {
    title: 'Stats are part of Pro',
    hint: 'Your problems and ascents are all still here.',
    action: 'See Pro'
  },
  heatMap: {
    scope: {
      days30: 'Problems saved or climbed in the last 30 days',
      days90: 'Problems saved or climbed in the last 90 days',
      allTime: 'Every saved problem on this wall'
    },
    summary_zero: 'Heat map. None of the {{holdCount}} holds is used.',
    summary_one:
      'Heat map. {{usedCount}} of {{holdCount}} holds are used, each by one problem.',
    summary_other:
      'Heat map. {{usedCount}} of {{holdCount}} holds are used. The busiest is in {{count}} problems.',
    legend: 'Problems per hold · tap a hold',
    unused: '{{holdCount}} unused',
    showUnused: 'Show only unused holds: {{holdCount}}',
    emptyTitle: 'No problems to count',
    emptyHint: {
      limited: 'Choose a longer range, or save or climb a problem.',
      allTime: 'Save a problem and its holds light up here.'
    },
    unusedHint: {
      limited: 'Nothing that you saved or climbed in this range uses it.',
      allTime: 'No saved problem uses it yet. Try it in your next one.'
    },
    holdTitle_zero: 'Unused hold',
    holdTitle_one: '1 problem on this hold',
    holdTitle_other: '{{count}} problems on this hold',
    showMore: 'Show more'
  },
  periods: {
    days30: 'in the last 30 days',
    days90: 'in the last 90 days',
    allTime: 'so far'
  },
  totals: {
    sends: 'Sends',
    problems: 'Problems sent',
    hardest: 'Hardest',
    none: '–'
  },
  weeks: {
    title: 'Sends per week',
    scope: 'Sends and repeats {{period}}',
    summary:
      'Sends per week. You sent in {{activeWeekCount}} of {{weekCount}} weeks. Best: {{bestCount}} in the week of {{bestWeek}}. Latest week: {{latestCount}}.',
    emptyTitle: 'No sends {{period}}',
    emptyHint: 'Log a send and its week shows up here.'
  },
  pyramid: {
    title: 'Grade pyramid',
    scope: 'Different problems sent {{period}}',
    summary: 'Grade pyramid, hardest first. {{rows}}.',
    emptyTitle: 'No problems sent {{period}}',
    emptyHint: 'Each problem you send adds to its grade.'
  }
} as const
