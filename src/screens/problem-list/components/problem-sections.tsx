import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactElement, useLayoutEffect, useRef } from 'react'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GroupHeading } from '@/components/group-heading'
import { useStackNavigation } from '@/components/navigation/routes'
import { useFormatters } from '@/components/use-formatters'
import { useToday } from '@/components/use-today'
import type { SortMode } from '@/data/shared/problem-list'
import type { WallPhoto } from '@/data/shared/wall'
import { formatDay } from '@/lib/format/day'
import { t } from '@/lib/i18n'
import { createListItems, type ListItem } from '@/lib/problem-list/list-items'
import type { ListedProblem } from '@/lib/problem-list/listed-problem'

import { ProblemRow } from './problem-row'

/** The number of rows that share one query for their markers. */
const PAGE_SIZE = 30

function getPageIds(problemIds: string[], index: number): string[] {
  const startIndex = index - (index % PAGE_SIZE)
  return problemIds.slice(startIndex, startIndex + PAGE_SIZE)
}

interface ProblemSectionsProps {
  photo: WallPhoto
  sortedProblems: ListedProblem[]
  sortMode: SortMode
  /** The list scrolls to the top when this changes, and otherwise keeps its position. */
  scrollResetKey: string
}

export function ProblemSections({
  photo,
  sortedProblems,
  sortMode,
  scrollResetKey
}: ProblemSectionsProps): ReactElement {
  const navigation = useStackNavigation()
  const { formatGrade } = useFormatters()
  const { bottom } = useSafeAreaInsets()
  const today = useToday()
  const listRef = useRef<FlashListRef<ListItem>>(null)
  const problemIds = sortedProblems.map(problem => problem.id)

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [scrollResetKey])

  function openProblem(problemId: string): void {
    Keyboard.dismiss()
    navigation.navigate('ProblemDetail', { problemId, siblingIds: problemIds })
  }

  function getSectionTitle(problem: ListedProblem): string {
    switch (sortMode) {
      case 'newest':
        return formatDay(problem.createdDate, today)
      case 'grade':
        return formatGrade(problem.grade)
      case 'name':
        return problem.initial.toUpperCase()
      case 'mostSent':
        return t(
          problem.sendCount > 0
            ? 'ascents.statuses.sent'
            : 'problemList.notSent'
        )
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="problem-list"
      data={createListItems(sortedProblems, sortMode)}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // Anchoring would follow the top row to wherever a new send moves it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingTop: 8, paddingBottom: bottom }}
      renderItem={({ item }) => (
        <View className="w-full max-w-2xl self-center px-4">
          {item.type === 'header' ? (
            <GroupHeading
              title={getSectionTitle(item.firstProblem)}
              detail={String(item.problemCount)}
            />
          ) : (
            <ProblemRow
              item={item}
              photo={photo}
              pageIdsJson={JSON.stringify(getPageIds(problemIds, item.index))}
              onOpen={openProblem}
            />
          )}
        </View>
      )}
    />
  )
}
