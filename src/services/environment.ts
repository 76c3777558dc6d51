import { z } from 'zod'

const environmentSchema = z.object({
  apiUrl: z.url({
    protocol: /^https$/,
    error: 'EXPO_PUBLIC_API_URL must be an https URL'
  }),
  bugsnagApiKey: z.string().optional()
})

/** Expo inlines these variables when it bundles the app. */
export function readEnvironment(): z.infer<typeof environmentSchema> {
  return environmentSchema.parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY
  })
}
