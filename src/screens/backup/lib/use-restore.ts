import { useState } from 'react'

import { playSuccessHaptic } from '@/components/haptics'
import { useStackNavigation } from '@/components/navigation/routes'
import { showSuccessToast } from '@/components/toast'
import { useAsyncAction } from '@/components/use-async-action'
import { useDataStore } from '@/data/client/data-store-context'
import { importWalls } from '@/data/client/import-walls'
import type { BackupItem } from '@/data/shared/backup'
import type { Tag } from '@/data/shared/tag'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

interface Restore {
  /** Stays true after a success, so that a tap on the closing screen restores nothing twice. */
  isPending: boolean
  progress: number
  restoreItems(items: BackupItem[], tags: Tag[]): void
}

export function useRestore(): Restore {
  const { imageStorage, scheduler } = useServices()
  const navigation = useStackNavigation()
  const store = useDataStore()
  const { isPending, runAction } = useAsyncAction(t('backup.restore.failed'))
  const [progress, setProgress] = useState(0)

  async function paintProgress(value: number): Promise<void> {
    setProgress(value)
    // A timer that starts in a frame callback fires after that frame is drawn.
    await new Promise(resolve => requestAnimationFrame(resolve))
    await scheduler.waitForNextSlice()
  }

  async function importItems(items: BackupItem[], tags: Tag[]): Promise<void> {
    await paintProgress(0)
    await importWalls(store, imageStorage, items, {
      tags,
      onProgress: paintProgress
    })
    setProgress(1)
    playSuccessHaptic()
    showSuccessToast(t('backup.restore.done', { count: items.length }))
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Walls' })
  }

  return {
    isPending: isPending || progress === 1,
    progress,
    restoreItems: (items, tags) => runAction(() => importItems(items, tags))
  }
}
