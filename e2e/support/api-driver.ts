import { type ApiServer, createUniqueEmail } from '@/test/api-fixtures'

import type { AppDriver } from './app-driver'
import { API_URL_KEY } from '../../dev/browser/storage-keys'

const PROXY_PATH = '/api'

/**
 * Makes `serverUrl` the API of the next launch. The real server sends no CORS
 * headers, so the page calls its own origin and the test forwards each request.
 */
export async function connectToServer(
  { page }: AppDriver,
  serverUrl: string
): Promise<void> {
  await page.addInitScript(
    ([key, path]) => localStorage.setItem(key, location.origin + path),
    [API_URL_KEY, PROXY_PATH]
  )
  await page.route(`${PROXY_PATH}/**`, route => {
    const { pathname, search } = new URL(route.request().url())
    return route.continue({
      url: serverUrl + pathname.slice(PROXY_PATH.length) + search
    })
  })
}

/** Submits the open sign-in screen's first step, and resolves once it asks for the code. */
export async function submitEmail(
  app: AppDriver,
  email: string
): Promise<void> {
  await app.page.getByRole('textbox', { name: 'Email' }).fill(email)
  await app.tapButton('Send code')
  await app.getText('Check your email').waitFor()
}

/** Completes the open sign-in screen. */
export async function completeSignIn(
  app: AppDriver,
  server: ApiServer,
  email = createUniqueEmail()
): Promise<void> {
  await submitEmail(app, email)
  await app.page.getByLabel('Sign-in code').fill(await server.readCode(email))
}
