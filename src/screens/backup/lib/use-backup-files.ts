import { useState } from 'react'

import { useAsyncAction } from '@/components/use-async-action'
import { useSlicedTask } from '@/components/use-sliced-task'
import { useDataStore } from '@/data/client/data-store-context'
import {
  createBackupTask,
  createLogbookCsvTask
} from '@/data/client/export-walls'
import { gradeScaleSetting } from '@/data/client/settings/app-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import type { Backup } from '@/data/shared/backup'
import { MAX_BACKUP_BYTES, MEGABYTE } from '@/data/shared/limits'
import {
  assertBackupSize,
  BackupError,
  type BackupErrorCode
} from '@/lib/backup/backup-error'
import { readBackup } from '@/lib/backup/read-backup'
import { getLocalDate } from '@/lib/dates/local-date'
import { t } from '@/lib/i18n'
import type { SlicedTask } from '@/lib/scheduling/sliced-task'
import { useServices } from '@/services/services-context'

const FILE_TYPES = {
  backup: { extension: 'zip', mimeType: 'application/zip' },
  logbook: { extension: 'csv', mimeType: 'text/csv' }
} as const

type FileOperation = 'exportBackup' | 'exportLogbook' | 'openBackup'

interface FailureMessage {
  title: string
  hint: string
}

interface BackupFiles {
  /** Null unless an operation has run long enough to show its progress. */
  activeTask: { label: string; progress: number; onCancel(): void } | null
  failureMessage: FailureMessage | null
  runOperation(operation: FileOperation): void
}

function describeFailure(
  operation: FileOperation,
  code: BackupErrorCode
): FailureMessage {
  const key =
    operation === 'openBackup'
      ? (`backup.fileErrors.${code}` as const)
      : 'backup.exportTooLarge'
  return {
    title: t(`${key}.title`),
    hint: t(`${key}.hint`, { megabytes: MAX_BACKUP_BYTES / MEGABYTE })
  }
}

/** Runs one file operation at a time. `onOpen` receives a backup that passed validation. */
export function useBackupFiles(onOpen: (backup: Backup) => void): BackupFiles {
  const { clock, fileSharing, imageStorage } = useServices()
  const store = useDataStore()
  const [gradeScale] = useSetting(gradeScaleSetting)
  const { runAction } = useAsyncAction(t('backup.fileFailed'))
  const { progress, runTask, cancelTask } = useSlicedTask()
  const [lastOperation, setLastOperation] =
    useState<FileOperation>('exportBackup')
  const [failureMessage, setFailureMessage] = useState<FailureMessage | null>(
    null
  )

  async function shareResult(
    fileType: keyof typeof FILE_TYPES,
    task: SlicedTask<Uint8Array>
  ): Promise<void> {
    const outcome = await runTask(task)
    if (outcome?.status !== 'completed') return
    const { extension, mimeType } = FILE_TYPES[fileType]
    const name = `spraysmith-${fileType}-${getLocalDate(clock.getTimeMs())}.${extension}`
    await fileSharing.shareFile({ name, mimeType, bytes: outcome.result })
  }

  async function exportBackup(): Promise<void> {
    const task = await createBackupTask(store, imageStorage, clock.getTimeMs())
    await shareResult('backup', task)
  }

  async function exportLogbook(): Promise<void> {
    await shareResult('logbook', createLogbookCsvTask(store, gradeScale))
  }

  async function openBackup(): Promise<void> {
    const file = await fileSharing.pickFile()
    if (!file) return
    assertBackupSize(file.size)
    const zipBytes = new Uint8Array(await file.arrayBuffer())
    const outcome = await runTask(readBackup(zipBytes))
    if (outcome?.status === 'completed') onOpen(outcome.result)
  }

  async function executeOperation(operation: FileOperation): Promise<void> {
    const operations = { exportBackup, exportLogbook, openBackup }
    setLastOperation(operation)
    setFailureMessage(null)
    await operations[operation]().catch((error: unknown) => {
      if (!(error instanceof BackupError)) throw error
      setFailureMessage(describeFailure(operation, error.code))
    })
  }

  const label = t(
    lastOperation === 'openBackup' ? 'backup.reading' : 'backup.exporting'
  )
  return {
    activeTask:
      progress === null ? null : { label, progress, onCancel: cancelTask },
    failureMessage,
    runOperation: operation => runAction(() => executeOperation(operation))
  }
}
