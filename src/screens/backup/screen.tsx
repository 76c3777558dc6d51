import { type ReactElement, useState } from 'react'

import type { Backup } from '@/data/shared/backup'

import { BackupActions } from './components/backup-actions'
import { RestoreView } from './components/restore-view'

export function BackupScreen(): ReactElement {
  const [openedBackup, setOpenedBackup] = useState<Backup | null>(null)
  return openedBackup ? (
    <RestoreView backup={openedBackup} />
  ) : (
    <BackupActions onOpenBackup={setOpenedBackup} />
  )
}
