import { type ReactElement, useState } from 'react'

import { useDataStore } from '@/data/client/data-store-context'
import { deleteAscent, saveAscent } from '@/data/client/mutations/ascents'
import type { Ascent, AscentValues } from '@/data/shared/ascent'
import { t } from '@/lib/i18n'

import { AscentForm } from './ascent-form'
import { ActionButton } from '../action-button'
import { ConfirmDialog } from '../confirm-dialog'
import { GuardedSheet } from '../guarded-sheet'
import { playSuccessHaptic } from '../haptics'
import { showSuccessToast } from '../toast'
import { useGuardedWrite } from '../use-guarded-write'

interface LogAscentSheetProps {
  problemId: string
  /** The ascent to edit. Without it, the sheet logs a new one. */
  ascent?: Ascent
  isOpen: boolean
  onClose: () => void
}

export function LogAscentSheet({
  problemId,
  ascent,
  isOpen,
  onClose
}: LogAscentSheetProps): ReactElement {
  const store = useDataStore()
  const runWrite = useGuardedWrite()
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)

  function submitValues(values: AscentValues): void {
    const input = { problemId, ascentId: ascent?.id ?? null, values }
    if (!runWrite(() => store.runMutation(saveAscent, input))) return
    playSuccessHaptic()
    showSuccessToast(t(ascent ? 'ascents.updated' : 'ascents.logged'))
    onClose()
  }

  function confirmDeletion(ascentId: string): void {
    setIsDeleteDialogOpen(false)
    if (runWrite(() => store.runMutation(deleteAscent, ascentId))) onClose()
  }

  return (
    <>
      <GuardedSheet
        isOpen={isOpen}
        title={t(ascent ? 'ascents.edit' : 'ascents.log')}
        discardTitle={t('ascents.discardTitle')}
        discardMessage={t('common.unsavedChanges.hint')}
        onClose={onClose}
      >
        <AscentForm
          savedValues={ascent}
          // A second tap during the closing animation would log a second ascent.
          isDisabled={!isOpen}
          onSubmit={submitValues}
        />
        {ascent && (
          <ActionButton
            variant="danger-soft"
            label={t('ascents.delete')}
            className="-mt-2.5"
            isDisabled={!isOpen}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        )}
      </GuardedSheet>
      {ascent && (
        <ConfirmDialog
          isOpen={isDeleteDialogOpen}
          title={t('ascents.deleteTitle')}
          message={t('ascents.deleteMessage')}
          onCancel={() => setIsDeleteDialogOpen(false)}
        >
          <ActionButton
            variant="danger"
            label={t('common.delete')}
            onPress={() => confirmDeletion(ascent.id)}
          />
        </ConfirmDialog>
      )}
    </>
  )
}
