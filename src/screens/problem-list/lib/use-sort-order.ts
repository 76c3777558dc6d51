import { useGuardedWrite } from '@/components/use-guarded-write'
import {
  sortDirectionSetting,
  sortModeSetting
} from '@/data/client/settings/problem-list-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import type { SortOrder } from '@/data/shared/problem-list'
import { resolveSortOrder } from '@/lib/problem-list/sort-problems'

/** One order for all walls. It is stored as it changes, and read before the first render. */
export function useSortOrder(): [SortOrder, (sortOrder: SortOrder) => void] {
  const runWrite = useGuardedWrite()
  const [mode, setMode] = useSetting(sortModeSetting)
  const [direction, setDirection] = useSetting(sortDirectionSetting)

  function setSortOrder(sortOrder: SortOrder): void {
    runWrite(() => {
      setMode(sortOrder.mode)
      setDirection(sortOrder.direction)
    })
  }

  return [resolveSortOrder(mode, direction), setSortOrder]
}
