import { t } from '@/lib/i18n'
import { hasErrorKind } from '@/services/api/error-kind'

import { describeApiError } from './api-error-message'
import { useRefreshSession, useSession } from './use-session'
import { useStackNavigation } from '../navigation/routes'
import { showErrorToast, showInfoToast } from '../toast'

/** Returns a function that opens sign-in above this screen, and resolves when the user comes back. */
function useSignInRedirect(): () => Promise<void> {
  const navigation = useStackNavigation()
  const session = useSession()
  const refreshSession = useRefreshSession()

  return async () => {
    await refreshSession()
    if (!navigation.isFocused()) return

    if (session) showInfoToast(t('account.sessionEnded'))
    await new Promise<void>(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe()
        resolve()
      })
      navigation.navigate('SignIn')
    })
  }
}

/** Returns a function that runs `callApi`, and repeats it after sign-in if it is unauthorized. */
export function useAuthenticatedCall(): <Result>(
  callApi: () => Promise<Result>
) => Promise<Result> {
  const redirectToSignIn = useSignInRedirect()
  return callApi =>
    callApi().catch(async (error: unknown) => {
      if (!hasErrorKind(error, 'unauthorized')) throw error
      await redirectToSignIn()
      return callApi()
    })
}

/**
 * Returns the error handler of a destructive request. It opens sign-in without
 * repeating the request, because the user may sign in to another account.
 */
export function useDeletionErrorHandler(): (error: Error) => void {
  const redirectToSignIn = useSignInRedirect()
  return error => {
    const { title, hint } = describeApiError(error)
    showErrorToast(title, hint)
    if (hasErrorKind(error, 'unauthorized')) void redirectToSignIn()
  }
}
