export const pro = {
  title: 'Spraysmith Pro',
  subtitle: 'One purchase, yours for good. No account needed.',
  features: {
    generation: {
      title: 'Advanced generation',
      text: 'Choose holds, draw the line and set rules.'
    },
    statistics: {
      title: 'Stats and heat map',
      text: 'Your weeks, your pyramid and your unused holds.'
    },
    wallEditor: {
      title: 'Wall editor',
      text: 'Move, add and re-rate holds without a reset.'
    },
    tags: {
      title: 'Tags and filters',
      text: 'Find problems by tag, rule or hold.'
    }
  },
  buy: 'Buy Pro',
  buyFor: 'Buy Pro for {{price}}',
  restore: 'Restore purchase',
  unlocked: 'Pro unlocked',
  failures: {
    cancelled: {
      title: 'Purchase cancelled',
      hint: "You haven't been charged."
    },
    refused: {
      title: 'The store refused the payment',
      hint: 'Check your payment method and try again.'
    },
    pending: {
      title: 'Your payment is pending',
      hint: 'Pro unlocks by itself once the store approves it.'
    },
    offline: {
      title: 'Needs connection',
      hint: 'Try again when you are online.'
    },
    unverified: {
      title: "We couldn't confirm your purchase yet",
      hint: "You won't pay twice. It is checked again when the app next opens, or tap Restore purchase."
    },
    unavailable: {
      title: "The store isn't available",
      hint: 'Check that you are signed in to the store, and try again.'
    },
    notPurchased: {
      title: 'No purchase found',
      hint: 'Use the store account that bought Pro.'
    }
  }
} as const
