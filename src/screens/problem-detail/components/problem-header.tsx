import { type ReactElement, useState } from 'react'

import { ActionButton } from '@/components/action-button'
import { ConfirmDialog } from '@/components/confirm-dialog'
import { FormSheet } from '@/components/form-sheet'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { useCloseScreen } from '@/components/navigation/use-close-screen'
import { TagPicker } from '@/components/tags/tag-picker'
import { showSuccessToast } from '@/components/toast'
import { useGuardedWrite } from '@/components/use-guarded-write'
import {
  useDatabaseQuery,
  useDataStore
} from '@/data/client/data-store-context'
import { duplicateProblem } from '@/data/client/mutations/duplicate-problem'
import { deleteProblem } from '@/data/client/mutations/problems'
import { setProblemTags } from '@/data/client/mutations/tags'
import { listAscents } from '@/data/client/queries/ascents'
import type { Problem } from '@/data/shared/problem'
import { t } from '@/lib/i18n'

interface ProblemHeaderProps {
  problem: Problem
  onEdit: () => void
  onDuplicated: (copyId: string) => void
}

/** The header's menu, with the sheet and the dialog that it opens. */
export function ProblemHeader({
  problem,
  onEdit,
  onDuplicated
}: ProblemHeaderProps): ReactElement {
  const store = useDataStore()
  const runWrite = useGuardedWrite()
  const closeScreen = useCloseScreen()
  const ascentCount = useDatabaseQuery(listAscents, problem.id).length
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
        title={problem.name}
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
      <FormSheet
        isOpen={isTagSheetOpen}
        title={t('tags.title')}
        onClose={() => setIsTagSheetOpen(false)}
      >
        <TagPicker selectedTagIds={problem.tagIds} onChange={saveTags} />
      </FormSheet>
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
