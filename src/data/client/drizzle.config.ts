import { defineConfig } from 'drizzle-kit'

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/data/client/schema.ts',
  out: './src/data/client/migrations'
})
