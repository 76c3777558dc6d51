import { format } from 'date-fns'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { FormSheet } from '@/components/form-sheet'
import { ListSection } from '@/components/list-section'
import { ProgressBar } from '@/components/progress-bar'
import { useDataStore } from '@/data/client/data-store-context'
import { listWallSummaries } from '@/data/client/queries/walls'
import type { Backup } from '@/data/shared/backup'
import { toggleItem } from '@/lib/collections/toggle-item'
import { t } from '@/lib/i18n'

import { BackupWallRow } from './backup-wall-row'
import { isSameWall } from '../lib/is-same-wall'
import { useRestore } from '../lib/use-restore'

interface RestoreSheetProps {
  backup: Backup
  onDidClose: () => void
}

/** Opens when it is mounted, with the walls that are not on the phone selected. */
export function RestoreSheet({
  backup,
  onDidClose
}: RestoreSheetProps): ReactElement {
  const store = useDataStore()
  const { isPending, isRestored, progress, restoreItems } = useRestore()
  const [isDismissed, setIsDismissed] = useState(false)
  const [newItems] = useState(() => {
    const walls = store.runQuery(listWallSummaries)
    return backup.items.filter(
      item => !walls.some(wall => isSameWall(wall, item.wall))
    )
  })
  const [selectedItems, setSelectedItems] = useState(newItems)
  // The sheet also ignores taps while it closes, when one would restore the walls again.
  const isLocked = isPending || isRestored

  return (
    <FormSheet
      isOpen={!isDismissed && !isRestored}
      isDismissible={!isPending}
      title={t('backup.restore.title')}
      onClose={() => setIsDismissed(!isPending)}
      onDidClose={onDidClose}
    >
      <ListSection
        title={t('backup.restore.createdAt', {
          date: format(backup.createdAt, 'd MMMM yyyy')
        })}
        footer={t('backup.restore.copyHint')}
      >
        {backup.items.map(item => (
          <BackupWallRow
            key={item.wall.id}
            wall={item.wall}
            isOnPhone={!newItems.includes(item)}
            isSelected={selectedItems.includes(item)}
            isDisabled={isLocked}
            onToggle={() => setSelectedItems(items => toggleItem(items, item))}
          />
        ))}
      </ListSection>
      <View className="gap-3">
        {isLocked && (
          <ProgressBar
            progress={progress}
            accessibilityLabel={t('backup.restore.running')}
          />
        )}
        <ActionButton
          label={
            isLocked
              ? t('backup.restore.running')
              : t('backup.restore.confirm', { count: selectedItems.length })
          }
          isPending={isLocked}
          isDisabled={selectedItems.length === 0}
          onPress={() => restoreItems(selectedItems, backup.tags)}
        />
      </View>
    </FormSheet>
  )
}
