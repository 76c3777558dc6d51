import type { ReactElement } from 'react'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { Notice } from '@/components/notice'
import { ScrollScreen } from '@/components/scroll-screen'
import { TaskProgress } from '@/components/task-progress'
import { showInfoToast } from '@/components/toast'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { countAllAscents } from '@/data/client/queries/backup'
import { listWallSummaries } from '@/data/client/queries/walls'
import type { Backup } from '@/data/shared/backup'
import { t } from '@/lib/i18n'

import { ContentsSummary } from './contents-summary'
import { useBackupFiles } from '../lib/use-backup-files'

interface BackupActionsProps {
  onOpenBackup: (backup: Backup) => void
}

export function BackupActions({
  onOpenBackup
}: BackupActionsProps): ReactElement {
  const { activeTask, failureMessage, runOperation } =
    useBackupFiles(onOpenBackup)
  const walls = useDatabaseQuery(listWallSummaries)
  const ascentCount = useDatabaseQuery(countAllAscents)
  const problemCount = walls.reduce((sum, wall) => sum + wall.problemCount, 0)

  function exportLogbook(): void {
    if (ascentCount === 0) showInfoToast(t('backup.csv.empty'))
    else runOperation('exportLogbook')
  }

  return (
    <>
      <ScreenHeader title={t('backup.title')} helpTopic="backup" />
      <ScrollScreen>
        <ContentsSummary
          counts={{
            walls: walls.length,
            problems: problemCount,
            ascents: ascentCount
          }}
        />
        <ListSection
          title={t('backup.restore.section')}
          footer={t('backup.restore.hint')}
        >
          <ListRow
            prefix="restore"
            title={t('backup.restore.action')}
            onPress={() => runOperation('openBackup')}
          />
        </ListSection>
        <ListSection
          title={t('backup.csv.section')}
          footer={t('backup.csv.hint')}
        >
          <ListRow
            prefix="spreadsheet"
            title={t('backup.csv.action')}
            onPress={exportLogbook}
          />
        </ListSection>
      </ScrollScreen>
      <ActionBar>
        {failureMessage && <Notice severity="error" {...failureMessage} />}
        {activeTask ? (
          <TaskProgress {...activeTask} />
        ) : (
          <ActionButton
            icon="backup"
            label={t('backup.save')}
            isDisabled={walls.length === 0}
            onPress={() => runOperation('exportBackup')}
          />
        )}
      </ActionBar>
    </>
  )
}
