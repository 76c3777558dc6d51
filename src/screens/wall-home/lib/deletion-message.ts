import type { DataStore } from '@/data/client/data-store'
import { listHolds } from '@/data/client/queries/holds'
import { countProblems } from '@/data/client/queries/problems'
import { countWallAscents } from '@/data/client/queries/walls'
import type { Wall } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

export type DestructiveAction = 'reset' | 'delete'

/** Describes what `action` deletes. It queries on demand, so that Wall home does not recount after every write. */
export function getDeletionMessage(
  store: DataStore,
  wall: Wall,
  action: DestructiveAction
): string {
  const contents = t('wallManagement.contents', {
    holds: t('common.holdCount', {
      count: store.runQuery(listHolds, wall.id).length
    }),
    problems: t('common.problemCount', {
      count: store.runQuery(countProblems, wall.id)
    }),
    ascents: t('common.ascentCount', {
      count: store.runQuery(countWallAscents, wall.id)
    })
  })
  const message = t(`wallManagement.${action}.message`, { contents })
  return wall.shareCode
    ? `${message}\n\n${t('wallManagement.sharedCopyRemains')}`
    : message
}
