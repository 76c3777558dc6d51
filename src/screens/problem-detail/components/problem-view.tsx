import { type ReactElement, useState } from 'react'
import { ScrollView } from 'react-native'

import { LogAscentSheet } from '@/components/ascents/log-ascent-sheet'
import { DeletedItemView } from '@/components/deleted-item-view'
import { useStackNavigation } from '@/components/navigation/routes'
import { RulesLegend } from '@/components/rules-legend'
import { useWall } from '@/data/client/use-wall'
import type { Ascent } from '@/data/shared/ascent'
import type { Problem } from '@/data/shared/problem'
import { t } from '@/lib/i18n'
import { findRule } from '@/lib/problem/rules'

import { AscentHistory } from './ascent-history'
import { ProblemActions } from './problem-actions'
import { ProblemHeader } from './problem-header'
import { ProblemOverview } from './problem-overview'
import { ProblemWall } from './problem-wall'

/** Returns the problem's position among `siblingIds`, such as "3 of 12". */
function getTitle(problemId: string, siblingIds: string[]): string {
  const index = siblingIds.indexOf(problemId)
  return index === -1 || siblingIds.length === 1
    ? t('problemDetail.title')
    : t('problemList.fraction', { part: index + 1, total: siblingIds.length })
}

interface ProblemViewProps {
  problem: Problem
  siblingIds: string[]
  onShowProblem: (problemId: string) => void
}

export function ProblemView({
  problem,
  siblingIds,
  onShowProblem
}: ProblemViewProps): ReactElement {
  const { id: problemId, wallId } = problem
  const navigation = useStackNavigation()
  const wallData = useWall(wallId)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // It outlives isSheetOpen, so the sheet keeps its content while it closes.
  const [editedAscent, setEditedAscent] = useState<Ascent>()
  if (!wallData) return <DeletedItemView />

  const footRule = findRule(problem.rules, 'footRule')?.payload.footRule

  function openEditor(): void {
    navigation.navigate('ProblemEditor', { wallId, problemId })
  }

  function openSheet(ascent?: Ascent): void {
    setEditedAscent(ascent)
    setIsSheetOpen(true)
  }

  return (
    <>
      <ProblemHeader
        title={getTitle(problemId, siblingIds)}
        problem={problem}
        onEdit={openEditor}
        onDuplicated={onShowProblem}
      />
      <ProblemWall problem={problem} wallData={wallData} />
      <ScrollView
        key={problemId}
        className="h-46 shrink-0 grow"
        contentContainerClassName="w-full max-w-2xl gap-4 self-center px-4 pt-1 pb-3"
      >
        <ProblemOverview
          problem={problem}
          layout={wallData.layout}
          footRule={footRule}
          onEdit={openEditor}
        />
        <AscentHistory problemId={problemId} onEdit={openSheet} />
        <RulesLegend footRule={footRule} />
      </ScrollView>
      <ProblemActions
        problemId={problemId}
        siblingIds={siblingIds}
        onShowProblem={onShowProblem}
        onLogAscent={() => openSheet()}
      />
      <LogAscentSheet
        problemId={problemId}
        ascent={editedAscent}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
