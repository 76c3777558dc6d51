import { useProGate } from '@/components/pro/pro-gate'
import { useGuardedWrite } from '@/components/use-guarded-write'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listHolds } from '@/data/client/queries/holds'
import { listTags } from '@/data/client/queries/tags'
import { getFiltersSetting } from '@/data/client/settings/problem-list-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import type { ProblemFilters } from '@/data/shared/problem-list'
import { removeUnavailableFilters } from '@/lib/problem-list/filter-problems'

export interface FilterControls {
  filters: ProblemFilters
  updateFilters: (changes: Partial<ProblemFilters>) => void
}

/** Returns the wall's remembered filters. */
export function useFilters(wallId: string): FilterControls {
  const runWrite = useGuardedWrite()
  const { isPro } = useProGate()
  const tags = useDatabaseQuery(listTags)
  const holds = useDatabaseQuery(listHolds, wallId)
  const [storedFilters, setStoredFilters] = useSetting(
    getFiltersSetting(wallId)
  )
  const filters = removeUnavailableFilters(storedFilters, {
    isPro,
    tagIds: tags.map(tag => tag.id),
    holdIds: holds.map(hold => hold.id)
  })

  function updateFilters(changes: Partial<ProblemFilters>): void {
    runWrite(() => setStoredFilters({ ...storedFilters, ...changes }))
  }

  return { filters, updateFilters }
}
