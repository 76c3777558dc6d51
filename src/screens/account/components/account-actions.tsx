import { type ReactElement, useState } from 'react'
import { Text, View } from 'react-native'

import { useApiMutation } from '@/components/account/use-api-mutation'
import { useDeletionErrorHandler } from '@/components/account/use-authenticated-call'
import { useRefreshSession } from '@/components/account/use-session'
import { ActionButton } from '@/components/action-button'
import { ConfirmDialog } from '@/components/confirm-dialog'
import { useCloseScreen } from '@/components/navigation/use-close-screen'
import { showSuccessToast } from '@/components/toast'
import { useGuardedWrite } from '@/components/use-guarded-write'
import { useDataStore } from '@/data/client/data-store-context'
import { clearShareCodes } from '@/data/client/mutations/share-codes'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

export function AccountActions({ email }: { email: string }): ReactElement {
  const { api } = useServices()
  const store = useDataStore()
  const runWrite = useGuardedWrite()
  const refreshSession = useRefreshSession()
  const closeScreen = useCloseScreen()
  const handleError = useDeletionErrorHandler()
  const [isConfirming, setIsConfirming] = useState(false)

  function finishSession(message: string): Promise<void> {
    showSuccessToast(message)
    closeScreen()
    return refreshSession()
  }

  const signOut = useApiMutation({
    callApi: () => api.signOut(),
    onSuccess: () => finishSession(t('account.signedOut')),
    onError: handleError
  })
  const deletion = useApiMutation({
    callApi: async () => {
      const shares = await api.listShares()
      await api.deleteAccount()
      return shares.map(share => share.shareCode)
    },
    onSuccess: shareCodes => {
      runWrite(() => store.runMutation(clearShareCodes, shareCodes))
      return finishSession(t('account.deletion.done'))
    },
    onError: handleError,
    retry: false
  })

  function deleteAccount(): void {
    setIsConfirming(false)
    deletion.sendRequest()
  }

  return (
    <>
      <View className="gap-2.5">
        <ActionButton
          variant="tertiary"
          icon="signOut"
          label={t('account.signOut')}
          isPending={signOut.isPending}
          onPress={signOut.sendRequest}
        />
        <ActionButton
          variant="danger-soft"
          icon="delete"
          label={t('account.deletion.action')}
          isPending={deletion.isPending}
          onPress={() => setIsConfirming(true)}
        />
        <Text className="px-4 text-center text-sm text-muted">
          {t('account.deletion.footer')}
        </Text>
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('account.deletion.title')}
        message={t('account.deletion.message', { email })}
        onCancel={() => setIsConfirming(false)}
      >
        <ActionButton
          variant="danger"
          label={t('account.deletion.action')}
          onPress={deleteAccount}
        />
      </ConfirmDialog>
    </>
  )
}
