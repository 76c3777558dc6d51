export const errors = {
  render: {
    title: 'Something went wrong',
    hint: 'Everything you saved is still on this phone.',
    retry: 'Back to your walls'
  },
  database: {
    title: "Couldn't open your walls",
    hint: "Nothing has been deleted. Free up some storage or update Spraysmith, then try again. Don't uninstall the app: that would erase your walls.",
    retry: 'Try again'
  }
} as const
