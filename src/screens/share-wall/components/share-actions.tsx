import type { ReactElement } from 'react'

import { ApiErrorNotice } from '@/components/account/api-error-notice'
import type { ApiMutation } from '@/components/account/use-api-mutation'
import { ActionButton } from '@/components/action-button'
import { useStackNavigation } from '@/components/navigation/routes'
import { Notice } from '@/components/notice'
import type { Wall } from '@/data/shared/wall'
import { t } from '@/lib/i18n'
import { hasErrorKind } from '@/services/api/error-kind'
import { useServices } from '@/services/services-context'

import type { ShareStatus } from '../lib/share-status'

interface ShareActionsProps {
  wall: Wall
  status: ShareStatus
  isSignedOut: boolean
  upload: ApiMutation<string>
}

function getUploadLabel({
  status,
  isSignedOut,
  upload
}: ShareActionsProps): string {
  if (isSignedOut) return t('sharing.share.signInAndSubmit')
  if (upload.isPending) return t('sharing.share.uploading')
  return status.kind === 'outdated'
    ? t('sharing.share.submitAgain')
    : t('sharing.share.submit')
}

export function ShareActions(props: ShareActionsProps): ReactElement {
  const { wall, status, isSignedOut, upload } = props
  const { imageUri } = wall
  const { imageStorage } = useServices()
  const navigation = useStackNavigation()

  if (status.kind === 'unverified') {
    return (
      <ActionButton
        label={t('account.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    )
  }
  if (!imageUri || !imageStorage.resolveUri(imageUri)) {
    return (
      <>
        <Notice
          severity="warning"
          title={t('common.photoMissing')}
          hint={t('sharing.share.photoMissingHint')}
        />
        <ActionButton
          label={t('sharing.share.replaceImage')}
          onPress={() =>
            navigation.navigate('ReplaceImage', { wallId: wall.id })
          }
        />
      </>
    )
  }
  return (
    <>
      <ApiErrorNotice error={upload.error} />
      {hasErrorKind(upload.error, 'quotaExceeded') && (
        <ActionButton
          variant="secondary"
          label={t('sharing.share.openAccount')}
          onPress={() => {
            upload.clearError()
            navigation.navigate('Account')
          }}
        />
      )}
      {upload.isPending && !isSignedOut && (
        <ActionButton
          variant="tertiary"
          label={t('common.cancel')}
          onPress={upload.cancelRequest}
        />
      )}
      <ActionButton
        icon="share"
        label={getUploadLabel(props)}
        isPending={upload.isPending}
        onPress={() => upload.sendRequest(imageUri)}
      />
    </>
  )
}
