export const disclaimer = {
  tagline: 'Endless problems for your own wall',
  title: 'Safety disclaimer',
  random: {
    title: 'Climbs are random',
    text: 'Their safety, quality and correctness are not guaranteed, and every grade is an estimate.'
  },
  inspect: {
    title: 'Look before you pull on',
    text: 'Check the holds, the mats and where you would fall. Skip any move that feels wrong.'
  },
  risk: {
    title: 'You climb at your own risk',
    text: 'Bouldering can cause serious injury. Warm up, know your limits and supervise children.'
  },
  acknowledge: 'I understand'
} as const
