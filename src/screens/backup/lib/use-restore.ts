import { useState } from 'react'

import { playSuccessHaptic } from '@/components/haptics'
import { useStackNavigation } from '@/components/navigation/routes'
import { showSuccessToast } from '@/components/toast'
import { useAsyncAction } from '@/components/use-async-action'
import { waitForPaint } from '@/components/wait-for-paint'
import { useDataStore } from '@/data/client/data-store-context'
import { importWalls } from '@/data/client/import-walls'
import type { BackupItem } from '@/data/shared/backup'
import type { Tag } from '@/data/shared/tag'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

interface RestoreAction {
  /** Stays true after a success, so that a tap on the closing screen restores nothing twice. */
  isPending: boolean
  /** From 0 to 1. At 1 the transaction is running, which reports no progress. */
  photoProgress: number
  restoreItems(items: BackupItem[], tags: Tag[]): void
}

export function useRestore(): RestoreAction {
  const { imageStorage } = useServices()
  const navigation = useStackNavigation()
  const store = useDataStore()
  const { isPending, runAction } = useAsyncAction(t('backup.restore.failed'))
  const [photoProgress, setPhotoProgress] = useState(0)
  const [isRestored, setIsRestored] = useState(false)

  async function showPhotoProgress(progress: number): Promise<void> {
    setPhotoProgress(progress)
    await waitForPaint()
  }

  async function importItems(items: BackupItem[], tags: Tag[]): Promise<void> {
    await showPhotoProgress(0)
    await importWalls(store, imageStorage, items, {
      tags,
      onPhotoProgress: showPhotoProgress
    })
    setIsRestored(true)
    playSuccessHaptic()
    showSuccessToast(t('backup.restore.done', { count: items.length }))
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Walls' })
  }

  return {
    isPending: isPending || isRestored,
    photoProgress,
    restoreItems: (items, tags) => runAction(() => importItems(items, tags))
  }
}
