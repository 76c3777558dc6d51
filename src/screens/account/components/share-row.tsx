import { Button, Spinner } from 'heroui-native'
import { type ReactElement, useState } from 'react'

import { StopShareDialog } from '@/components/account/stop-share-dialog'
import { useShareCodeActions } from '@/components/account/use-share-code-actions'
import { useStopShare } from '@/components/account/use-stop-share'
import { ActionMenu, type MenuAction } from '@/components/action-menu'
import { Icon } from '@/components/icon'
import { ListRow } from '@/components/list-row'
import { useToday } from '@/components/use-today'
import { formatShareCode, type ShareSummary } from '@/data/shared/share'
import { getLocalDate } from '@/lib/dates/local-date'
import { formatDay } from '@/lib/format/day'
import { t } from '@/lib/i18n'

export function ShareRow({ share }: { share: ShareSummary }): ReactElement {
  const { shareCode, name } = share
  const today = useToday()
  const { copyCode, sendCode } = useShareCodeActions(shareCode, name)
  const stopRequest = useStopShare(shareCode)
  const [isConfirming, setIsConfirming] = useState(false)

  const code = formatShareCode(shareCode)
  const details = [
    code,
    t('common.holdCount', { count: share.holdCount }),
    formatDay(getLocalDate(share.createdAt), today)
  ]
  const actions: MenuAction[] = [
    { label: t('sharing.code.copy'), icon: 'copy', onSelect: copyCode },
    { label: t('sharing.code.send'), icon: 'share', onSelect: sendCode },
    {
      label: t('sharing.stop.action'),
      icon: 'delete',
      isDestructive: true,
      onSelect: () => setIsConfirming(true)
    }
  ]

  return (
    <>
      <ListRow title={name} description={details.join(' · ')}>
        <ActionMenu actions={actions}>
          <Button
            isIconOnly
            variant="tertiary"
            aria-label={t('account.shares.actions', { name, code })}
            className="size-11"
          >
            {stopRequest.isPending ? (
              <Spinner size="sm" />
            ) : (
              <Icon name="more" />
            )}
          </Button>
        </ActionMenu>
      </ListRow>
      <StopShareDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={stopRequest.sendRequest}
      />
    </>
  )
}
