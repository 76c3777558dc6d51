import { type ReactElement, useState } from 'react'

import { StopShareDialog } from '@/components/account/stop-share-dialog'
import { useStopShare } from '@/components/account/use-stop-share'
import { ActionButton } from '@/components/action-button'
import { t } from '@/lib/i18n'

export function StopShareButton({
  shareCode
}: {
  shareCode: string
}): ReactElement {
  const { isPending, sendRequest } = useStopShare(shareCode)
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <ActionButton
        variant="danger-soft"
        label={t('sharing.stop.action')}
        isPending={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <StopShareDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={sendRequest}
      />
    </>
  )
}
