import { Spinner } from 'heroui-native'
import type { ReactElement } from 'react'

import { describeApiError } from '@/components/account/api-error-message'
import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { StatusView } from '@/components/status-view'
import type { WallData } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'
import { hasErrorKind } from '@/services/api/error-kind'

import { ShareActions } from './share-actions'
import { ShareDetails } from './share-details'
import type { ShareStatus } from '../lib/share-status'
import { useWallShare } from '../lib/use-wall-share'

export function ShareView({ wallData }: { wallData: WallData }): ReactElement {
  const { wall } = wallData
  const { statusQuery, upload } = useWallShare(wallData)
  const { error } = statusQuery
  const isSignedOut = hasErrorKind(error, 'unauthorized')

  if (statusQuery.isPending) {
    return (
      <StatusView
        illustration={<Spinner size="lg" />}
        title={t('sharing.share.checking')}
      />
    )
  }
  if (error && !isSignedOut) {
    const { icon, ...message } = describeApiError(error)
    return (
      <StatusView illustration={icon} {...message}>
        <ActionButton
          label={t('common.retry')}
          isPending={statusQuery.isFetching}
          onPress={statusQuery.refetch}
        />
      </StatusView>
    )
  }

  const signedOutStatus: ShareStatus = {
    kind: wall.shareCode ? 'unverified' : 'unshared'
  }
  const status = statusQuery.isSuccess ? statusQuery.data : signedOutStatus
  return (
    <>
      <ShareDetails wallData={wallData} status={status} />
      {status.kind !== 'current' && (
        <ActionBar>
          <ShareActions
            wall={wall}
            status={status}
            isSignedOut={isSignedOut}
            upload={upload}
          />
        </ActionBar>
      )}
    </>
  )
}
