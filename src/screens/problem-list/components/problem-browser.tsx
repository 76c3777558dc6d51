import { type ReactElement, useState } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { StatusView } from '@/components/status-view'
import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { useFormatters } from '@/components/use-formatters'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listProFilterMatchIds } from '@/data/client/queries/problem-summaries'
import { listTags } from '@/data/client/queries/tags'
import type { WallData } from '@/data/client/use-wall'
import { EMPTY_FILTERS } from '@/data/shared/problem-list'
import { t } from '@/lib/i18n'
import {
  filterProblems,
  searchProblems
} from '@/lib/problem-list/filter-problems'

import { ActiveFilterChips } from './active-filter-chips'
import { FilterButton } from './filter-button'
import { HoldFilterPicker } from './hold-filter-picker'
import { ProblemSections } from './problem-sections'
import { SearchBar } from './search-bar'
import { SortControl } from './sort-control'
import { listActiveFilters } from '../lib/active-filters'
import { useFilters } from '../lib/use-filters'
import { useSortOrder } from '../lib/use-sort-order'
import { useSortedProblems } from '../lib/use-sorted-problems'

/** The list of a wall that has problems, under its search, sort and filter controls. */
export function ProblemBrowser({
  wallData
}: {
  wallData: WallData
}): ReactElement {
  const { formatGrade } = useFormatters()
  const [searchText, setSearchText] = useState('')
  const [isPickingHolds, setIsPickingHolds] = useState(false)
  const [sortOrder, setSortOrder] = useSortOrder()
  const controls = useFilters(wallData.wall.id)
  const problems = useSortedProblems(wallData.wall.id, sortOrder)
  const tags = useDatabaseQuery(listTags)

  const { filters, updateFilters } = controls
  const activeFilters = listActiveFilters(filters, tags, formatGrade)
  const hasActiveFilters = activeFilters.length > 0
  const { holdIds, tagIds, ruleKinds, footRule } = filters
  const proMatchIds = useDatabaseQuery(
    listProFilterMatchIds,
    wallData.wall.id,
    JSON.stringify({ holdIds, tagIds, ruleKinds, footRule })
  )
  const matches = searchProblems(
    filterProblems(problems, filters, proMatchIds),
    searchText
  )

  function showAllProblems(): void {
    setSearchText('')
    updateFilters(EMPTY_FILTERS)
  }

  if (isPickingHolds) {
    return (
      <HoldFilterPicker
        wallData={wallData}
        holdIds={filters.holdIds}
        matchCount={matches.length}
        onChange={holdIds => updateFilters({ holdIds })}
        onClose={() => setIsPickingHolds(false)}
      />
    )
  }
  return (
    <>
      <View className="w-full max-w-2xl self-center px-4 pt-1">
        <View className="mb-1 flex-row items-center">
          <SearchBar searchText={searchText} onChange={setSearchText} />
          <FilterButton
            controls={controls}
            hasActiveFilters={hasActiveFilters}
            matchCount={matches.length}
            onPickHolds={() => setIsPickingHolds(true)}
          />
        </View>
        {hasActiveFilters && (
          <ActiveFilterChips
            activeFilters={activeFilters}
            updateFilters={updateFilters}
          />
        )}
        <View className="flex-row items-center pr-4">
          <SortControl sortOrder={sortOrder} onChange={setSortOrder} />
          <Text
            aria-live="polite"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="flex-1 text-right text-sm text-muted"
          >
            {hasActiveFilters || searchText.trim()
              ? t('problemList.fraction', {
                  part: matches.length,
                  total: problems.length
                })
              : t('common.problemCount', { count: problems.length })}
          </Text>
        </View>
      </View>
      {matches.length === 0 ? (
        <StatusView
          illustration="search"
          title={t('problemList.noMatches')}
          hint={t('problemList.noMatchesHint')}
        >
          <ActionButton
            variant="secondary"
            label={t('problemList.showAll')}
            onPress={showAllProblems}
          />
        </StatusView>
      ) : (
        <ProblemSections
          photo={wallData.wall}
          sortedProblems={matches}
          sortMode={sortOrder.mode}
          scrollResetKey={JSON.stringify([sortOrder, filters, searchText])}
        />
      )}
    </>
  )
}
