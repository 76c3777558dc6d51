import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const PLATFORMS = ['ios', 'android']
const APP_SOURCE = '/src/app/app.tsx'
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev\/|test\/|e2e\/|bench\/|server\.ts|src\/data\/server\/|src\/.*__tests__\/|node_modules\/(pg|nodemailer|sql\.js)\/)/

function listBundledSources(platform: string): string[] {
  const directory = join('dist/_expo/static/js', platform)
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(
      fileName =>
        JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources
    )
}

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform)
  // Without this check, a change in the format of source paths would hide every match.
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${APP_SOURCE}`)
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERN.test(source)
  )
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${forbiddenSources.join(', ')}`
    )
  }
  console.log(
    `${platform}: ${sources.length} modules, none from dev/, test/ or the server`
  )
}
