import { cn, ListGroup } from 'heroui-native'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/icon'
import type { BackupWall } from '@/data/shared/backup'
import { t } from '@/lib/i18n'

interface BackupWallRowProps {
  wall: BackupWall
  isOnDevice: boolean
  isSelected: boolean
  isDisabled: boolean
  onToggle: () => void
}

function describeContents({ status, holds, problems }: BackupWall): string {
  const ascentCount = problems.reduce(
    (sum, problem) => sum + problem.ascents.length,
    0
  )
  const details =
    status === 'draft'
      ? [
          t('backup.restore.unfinished'),
          t('common.holdCount', { count: holds.length })
        ]
      : [
          t('common.problemCount', { count: problems.length }),
          t('common.ascentCount', { count: ascentCount })
        ]
  return details.join(' · ')
}

export function BackupWallRow({
  wall,
  isOnDevice,
  isSelected,
  isDisabled,
  onToggle
}: BackupWallRowProps): ReactElement {
  return (
    <ListGroup.Item
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      className="py-3 active:bg-fill-hover"
      onPress={onToggle}
    >
      <View
        className={cn(
          'size-6 items-center justify-center rounded-full',
          isSelected ? 'bg-accent' : 'border-2 border-muted'
        )}
      >
        {isSelected && (
          <Icon name="check" size={16} color="accent-foreground" />
        )}
      </View>
      <ListGroup.ItemContent>
        <ListGroup.ItemTitle>
          {wall.name || t('walls.draft.untitled')}
        </ListGroup.ItemTitle>
        <ListGroup.ItemDescription>
          {describeContents(wall)}
        </ListGroup.ItemDescription>
        {isOnDevice && (
          <Text className="text-sm font-medium text-success">
            {t('backup.restore.alreadyOnPhone')}
          </Text>
        )}
      </ListGroup.ItemContent>
    </ListGroup.Item>
  )
}
