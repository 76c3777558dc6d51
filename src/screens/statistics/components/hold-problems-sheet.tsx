import { type ReactElement, useState } from 'react'
import { Text } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { FormSheet } from '@/components/form-sheet'
import { GradeBadge } from '@/components/grade-badge'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { useStackNavigation } from '@/components/navigation/routes'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listProblemsOnHold } from '@/data/client/queries/statistics'
import { t } from '@/lib/i18n'

import type { StatisticsScope } from '../lib/statistics-scope'

const PAGE_SIZE = 25

interface HoldProblemsSheetProps {
  holdId: string
  scope: StatisticsScope
  onDidClose: () => void
}

/** Opens when it is mounted. */
export function HoldProblemsSheet({
  holdId,
  scope: { range, startDate },
  onDidClose
}: HoldProblemsSheetProps): ReactElement {
  const navigation = useStackNavigation()
  const problems = useDatabaseQuery(listProblemsOnHold, holdId, startDate)
  const [isOpen, setIsOpen] = useState(true)
  const [rowCount, setRowCount] = useState(PAGE_SIZE)
  const [problemId, setProblemId] = useState<string | null>(null)

  function openSelectedProblem(): void {
    onDidClose()
    if (!problemId) return
    const siblingIds = problems.map(problem => problem.id)
    navigation.navigate('ProblemDetail', { problemId, siblingIds })
  }

  return (
    <FormSheet
      isOpen={isOpen && problemId === null}
      title={t('statistics.heatMap.holdTitle', { count: problems.length })}
      onClose={() => setIsOpen(false)}
      onDidClose={openSelectedProblem}
    >
      {problems.length === 0 ? (
        <Text className="text-base text-muted">
          {t(
            `statistics.heatMap.unusedHint.${startDate ? 'limited' : 'allTime'}`
          )}
        </Text>
      ) : (
        <ListSection footer={t(`statistics.heatMap.scope.${range}`)}>
          {problems.slice(0, rowCount).map(({ id, name, grade }) => (
            <ListRow key={id} title={name} onPress={() => setProblemId(id)}>
              <GradeBadge grade={grade} />
            </ListRow>
          ))}
        </ListSection>
      )}
      {problems.length > rowCount && (
        <ActionButton
          variant="tertiary"
          label={t('statistics.heatMap.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </FormSheet>
  )
}
