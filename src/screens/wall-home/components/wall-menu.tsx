import { type ReactElement, useState } from 'react'

import type { MenuAction } from '@/components/action-menu'
import { useStackNavigation } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { useDataStore } from '@/data/client/data-store-context'
import type { Wall } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

import { DeleteWallDialog } from './delete-wall-dialog'
import { ResetWallSheet } from './reset-wall-sheet'
import {
  type DestructiveAction,
  getDeletionMessage
} from '../lib/deletion-message'

/** Wall home's header, with the confirmations that its menu opens. */
export function WallMenu({ wall }: { wall: Wall }): ReactElement {
  const wallId = wall.id
  const navigation = useStackNavigation()
  const store = useDataStore()
  const [pendingAction, setPendingAction] = useState<DestructiveAction | null>(
    null
  )
  // Outlives pendingAction, so that the text stays during the closing animation.
  const [message, setMessage] = useState('')

  function requestConfirmation(action: DestructiveAction): void {
    setMessage(getDeletionMessage(store, wall, action))
    setPendingAction(action)
  }

  const menuActions: MenuAction[] = [
    {
      label: t('walls.home.share'),
      icon: 'share',
      onSelect: () => navigation.navigate('ShareWall', { wallId })
    },
    {
      label: t('walls.home.stats'),
      icon: 'statistics',
      requiresPro: true,
      onSelect: () => navigation.navigate('Statistics', { wallId })
    },
    {
      label: t('wallManagement.editor.title'),
      icon: 'holds',
      requiresPro: true,
      onSelect: () => navigation.navigate('WallEditor', { wallId })
    },
    {
      label: t('wallManagement.details.title'),
      icon: 'ruler',
      onSelect: () => navigation.navigate('WallDetails', { wallId })
    },
    {
      label: t('wallManagement.reset.title'),
      icon: 'reset',
      isDestructive: true,
      onSelect: () => requestConfirmation('reset')
    },
    {
      label: t('wallManagement.delete.title'),
      icon: 'delete',
      isDestructive: true,
      onSelect: () => requestConfirmation('delete')
    }
  ]
  const confirmationProps = {
    wallId,
    message,
    onClose: () => setPendingAction(null)
  }

  return (
    <>
      <ScreenHeader
        title={wall.name}
        helpTopic="problemRules"
        menuActions={menuActions}
      />
      <ResetWallSheet
        {...confirmationProps}
        isOpen={pendingAction === 'reset'}
      />
      <DeleteWallDialog
        {...confirmationProps}
        isOpen={pendingAction === 'delete'}
      />
    </>
  )
}
