import { defineConfig } from 'drizzle-kit'

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './src/data/server/schema.ts',
  out: './src/data/server/migrations'
})
