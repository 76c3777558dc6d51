import { type ReactElement, useState } from 'react'

import { ActionButton } from '@/components/action-button'
import { ConfirmDialog } from '@/components/confirm-dialog'
import { GuardedSheet } from '@/components/guarded-sheet'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { useCloseScreen } from '@/components/navigation/use-close-screen'
import { TagPicker } from '@/components/tags/tag-picker'
import { showSuccessToast } from '@/components/toast'
import { useGuardedWrite } from '@/components/use-guarded-write'
import {
  useDatabaseQuery,
  useDataStore
} from '@/data/client/data-store-context'
import {
  deleteProblem,
  duplicateProblem
} from '@/data/client/mutations/problems'
import { setProblemTags } from '@/data/client/mutations/tags'
import { countAscents } from '@/data/client/queries/ascents'
import type { Problem } from '@/data/shared/problem'
import { t } from '@/lib/i18n'

interface ProblemHeaderProps {
  title: string
  problem: Problem
  onEdit: () => void
  onDuplicated: (copyId: string) => void
}

/** The header's menu, with the sheet and the dialog that it opens. */
export function ProblemHeader({
  title,
  problem,
  onEdit,
  onDuplicated
}: ProblemHeaderProps): ReactElement {
  const store = useDataStore()
  const runWrite = useGuardedWrite()
  const closeScreen = useCloseScreen()
  const ascentCount = useDatabaseQuery(countAscents, problem.id)
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false)
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)

  function saveTags(tagIds: string[]): void {
    runWrite(() => store.runMutation(setProblemTags, problem.id, tagIds))
  }

  function saveCopy(): void {
    runWrite(() => {
      onDuplicated(store.runMutation(duplicateProblem, problem.id))
      showSuccessToast(t('problemDetail.duplicated'))
    })
  }

  function confirmDeletion(): void {
    setIsDeleteDialogOpen(false)
    if (!runWrite(() => store.runMutation(deleteProblem, problem.id))) return
    showSuccessToast(t('problemDetail.deleted'))
    closeScreen()
  }

  return (
    <>
      <ScreenHeader
        title={title}
        helpTopic="problemRules"
        menuActions={[
          { label: t('common.edit'), icon: 'edit', onSelect: onEdit },
          {
            label: t('tags.title'),
            icon: 'tag',
            requiresPro: true,
            onSelect: () => setIsTagSheetOpen(true)
          },
          {
            label: t('problemDetail.duplicate'),
            icon: 'copy',
            onSelect: saveCopy
          },
          {
            label: t('common.delete'),
            icon: 'delete',
            isDestructive: true,
            onSelect: () => setIsDeleteDialogOpen(true)
          }
        ]}
      />
      <GuardedSheet
        isOpen={isTagSheetOpen}
        title={t('tags.title')}
        discardTitle={t('tags.discardTitle')}
        discardMessage={t('tags.discardMessage')}
        onClose={() => setIsTagSheetOpen(false)}
      >
        <TagPicker selectedTagIds={problem.tagIds} onChange={saveTags} />
      </GuardedSheet>
      <ConfirmDialog
        isOpen={isDeleteDialogOpen}
        title={t('problemDetail.deleteTitle', { name: problem.name })}
        message={t('problemDetail.deleteMessage', { count: ascentCount })}
        onCancel={() => setIsDeleteDialogOpen(false)}
      >
        <ActionButton
          variant="danger"
          label={t('common.delete')}
          onPress={confirmDeletion}
        />
      </ConfirmDialog>
    </>
  )
}
