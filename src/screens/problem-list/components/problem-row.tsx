import { cn, Separator } from 'heroui-native'
import type { ReactElement } from 'react'
import { Pressable, Text, View } from 'react-native'

import { GradeBadge } from '@/components/grade-badge'
import { Icon } from '@/components/icon'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listProblemMarkers } from '@/data/client/queries/problem-summaries'
import type { WallPhoto } from '@/data/shared/wall'
import { t } from '@/lib/i18n'
import type { RowItem } from '@/lib/problem-list/list-items'

import { ProblemThumbnail } from './problem-thumbnail'

const STATUS_STYLES = {
  sent: { icon: 'checkCircle', color: 'success', className: 'text-success' },
  project: { icon: 'project', color: 'muted', className: 'text-muted' },
  missingHold: { icon: 'warning', color: 'warning', className: 'text-warning' }
} as const

interface StatusLabelProps {
  status: keyof typeof STATUS_STYLES
  label: string
}

function StatusLabel({ status, label }: StatusLabelProps): ReactElement {
  const { icon, color, className } = STATUS_STYLES[status]
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} color={color} size={15} />
      <Text className={cn('shrink text-sm font-medium', className)}>
        {label}
      </Text>
    </View>
  )
}

interface ProblemRowProps {
  item: RowItem
  photo: WallPhoto
  /** The ids of the problems whose markers are read together, this one included. */
  pageIdsJson: string
  onOpen: (problemId: string) => void
}

export function ProblemRow({
  item,
  photo,
  pageIdsJson,
  onOpen
}: ProblemRowProps): ReactElement {
  const { problem, isFirst, isLast } = item
  const { sendCount, ascentCount } = problem
  const markers = useDatabaseQuery(listProblemMarkers, pageIdsJson).filter(
    marker => marker.problemId === problem.id
  )

  return (
    <Pressable
      role="button"
      className={cn(
        'flex-row items-center gap-3 bg-surface py-2 pr-4 pl-3 active:bg-surface-tertiary',
        isFirst && 'rounded-t-3xl pt-3',
        isLast && 'mb-5 rounded-b-3xl pb-3'
      )}
      onPress={() => onOpen(problem.id)}
    >
      {!isFirst && <Separator className="absolute top-0 right-4 left-22" />}
      <ProblemThumbnail photo={photo} markers={markers} />
      <View className="flex-1 gap-0.5">
        <Text
          testID="problem-name"
          numberOfLines={2}
          className="text-base font-semibold text-foreground"
        >
          {problem.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <Text className="text-sm text-muted">
            {t(`problemList.sources.${problem.source}`)}
          </Text>
          {sendCount > 0 && (
            <StatusLabel
              status="sent"
              label={t('problemList.sent', { count: sendCount })}
            />
          )}
          {sendCount === 0 && ascentCount > 0 && (
            <StatusLabel
              status="project"
              label={t('ascents.statuses.project')}
            />
          )}
          {markers.some(marker => marker.deletedAt !== null) && (
            <StatusLabel status="missingHold" label={t('common.missingHold')} />
          )}
        </View>
      </View>
      <GradeBadge grade={problem.grade} />
    </Pressable>
  )
}
