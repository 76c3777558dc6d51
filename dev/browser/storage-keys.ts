/** The Cache Storage that replaces the phone's document directory. */
export const FILE_CACHE_NAME = 'spraysmith-files'
export const DATABASE_PATH = 'spraysmith.db'

/** Switches in localStorage that simulate conditions of a phone. Any value turns one on. */
export type DevFlag =
  'dev.pauseScheduler' | 'dev.failWrites' | 'dev.denyCamera' | 'dev.denyLibrary'

/** The localStorage key of an API address that replaces the fake server's. */
export const API_URL_KEY = 'dev.apiUrl'

declare global {
  interface Window {
    /** Resolves once Cache Storage has every write, as a phone's disk has at once. */
    flushFiles(): Promise<unknown>
  }
}
