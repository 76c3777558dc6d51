import type { ReactElement } from 'react'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { IconButton } from '@/components/icon-button'
import { t } from '@/lib/i18n'

interface ProblemActionsProps {
  problemId: string
  siblingIds: string[]
  onShowProblem: (problemId: string) => void
  onLogAscent: () => void
}

export function ProblemActions({
  problemId,
  siblingIds,
  onShowProblem,
  onLogAscent
}: ProblemActionsProps): ReactElement {
  const index = siblingIds.indexOf(problemId)
  const hasSiblings = index !== -1 && siblingIds.length > 1
  return (
    <ActionBar className="flex-row items-center">
      {hasSiblings && (
        <IconButton
          icon="chevronLeft"
          variant="tertiary"
          label={t('problemDetail.previous')}
          isDisabled={index === 0}
          onPress={() => onShowProblem(siblingIds[index - 1])}
        />
      )}
      <ActionButton
        icon="check"
        className="flex-1"
        label={t('ascents.log')}
        onPress={onLogAscent}
      />
      {hasSiblings && (
        <IconButton
          icon="chevronRight"
          variant="tertiary"
          label={t('problemDetail.next')}
          isDisabled={index === siblingIds.length - 1}
          onPress={() => onShowProblem(siblingIds[index + 1])}
        />
      )}
    </ActionBar>
  )
}
