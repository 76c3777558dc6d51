import { format } from 'date-fns'
import { type ReactElement, useState } from 'react'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { ListSection } from '@/components/list-section'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { ProgressBar } from '@/components/progress-bar'
import { ScrollScreen } from '@/components/scroll-screen'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listWallSummaries } from '@/data/client/queries/walls'
import type { Backup } from '@/data/shared/backup'
import { toggleItem } from '@/lib/collections/toggle-item'
import { t } from '@/lib/i18n'

import { BackupWallRow } from './backup-wall-row'
import { isSameWall } from '../lib/is-same-wall'
import { useRestore } from '../lib/use-restore'

/** Lists the walls of `backup`. Those that are not on the phone start selected. */
export function RestoreView({ backup }: { backup: Backup }): ReactElement {
  const walls = useDatabaseQuery(listWallSummaries)
  const newItems = backup.items.filter(
    item => !walls.some(wall => isSameWall(wall, item.wall))
  )
  const [selectedItems, setSelectedItems] = useState(newItems)
  const { isPending, photoProgress, restoreItems } = useRestore()
  const isCopyingPhotos = photoProgress < 1
  const pendingLabel = t(
    isCopyingPhotos
      ? 'backup.restore.copyingPhotos'
      : 'backup.restore.savingWalls'
  )

  return (
    <>
      <ScreenHeader title={t('backup.restore.title')} helpTopic="backup" />
      <ScrollScreen>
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
              isOnDevice={!newItems.includes(item)}
              isSelected={selectedItems.includes(item)}
              isDisabled={isPending}
              onToggle={() =>
                setSelectedItems(items => toggleItem(items, item))
              }
            />
          ))}
        </ListSection>
      </ScrollScreen>
      <ActionBar>
        {isPending && isCopyingPhotos && (
          <ProgressBar
            progress={photoProgress}
            accessibilityLabel={pendingLabel}
          />
        )}
        <ActionButton
          label={
            isPending
              ? pendingLabel
              : t('backup.restore.confirm', { count: selectedItems.length })
          }
          isPending={isPending}
          isDisabled={selectedItems.length === 0}
          onPress={() => restoreItems(selectedItems, backup.tags)}
        />
      </ActionBar>
    </>
  )
}
