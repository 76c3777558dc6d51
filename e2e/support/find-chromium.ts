import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser']

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH
  const searchPath: string = process.env.PATH ?? ''
  const candidatePaths = configuredPath
    ? [configuredPath]
    : searchPath
        .split(delimiter)
        .flatMap(directory =>
          EXECUTABLE_NAMES.map(name => join(directory, name))
        )
  const executablePath = candidatePaths.find(existsSync)
  if (!executablePath) {
    throw new Error(
      'Chromium was not found: add it to PATH or set CHROMIUM_PATH'
    )
  }
  return executablePath
}
