import { type ReactElement, useState } from 'react'
import { Keyboard } from 'react-native'

import { useDataStore } from '@/data/client/data-store-context'
import { deleteAscent, saveAscent } from '@/data/client/mutations/ascents'
import type { Ascent, AscentValues } from '@/data/shared/ascent'
import { t } from '@/lib/i18n'

import { AscentForm } from './ascent-form'
import { ActionButton } from '../action-button'
import { ConfirmDialog } from '../confirm-dialog'
import { FormSheet } from '../form-sheet'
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
  const [isNoteEdited, setIsNoteEdited] = useState(false)
  const [dialog, setDialog] = useState<'discard' | 'delete' | null>(null)

  function openDialog(name: 'discard' | 'delete'): void {
    Keyboard.dismiss()
    setDialog(name)
  }

  function closeSheet(): void {
    setDialog(null)
    onClose()
  }

  function submitValues(values: AscentValues): void {
    const input = { problemId, ascentId: ascent?.id ?? null, values }
    if (!runWrite(() => store.runMutation(saveAscent, input))) return
    playSuccessHaptic()
    showSuccessToast(t(ascent ? 'ascents.updated' : 'ascents.logged'))
    closeSheet()
  }

  function confirmDeletion(ascentId: string): void {
    if (runWrite(() => store.runMutation(deleteAscent, ascentId))) closeSheet()
  }

  return (
    <>
      <FormSheet
        isOpen={isOpen}
        title={t(ascent ? 'ascents.edit' : 'ascents.log')}
        isDismissible={!isNoteEdited}
        onClose={isNoteEdited ? () => openDialog('discard') : closeSheet}
      >
        <AscentForm
          savedValues={ascent}
          // A second tap during the closing animation would log a second ascent.
          isDisabled={!isOpen}
          onNoteEditedChange={setIsNoteEdited}
          onSubmit={submitValues}
        />
        {ascent && (
          <ActionButton
            variant="danger-soft"
            label={t('ascents.delete')}
            className="-mt-2.5"
            isDisabled={!isOpen}
            onPress={() => openDialog('delete')}
          />
        )}
      </FormSheet>
      <ConfirmDialog
        isOpen={dialog === 'discard'}
        title={t('ascents.discardTitle')}
        message={t('common.unsavedChanges.hint')}
        cancelLabel={t('common.unsavedChanges.keepEditing')}
        onCancel={() => setDialog(null)}
      >
        <ActionButton
          variant="danger"
          label={t('common.discard')}
          onPress={closeSheet}
        />
      </ConfirmDialog>
      {ascent && (
        <ConfirmDialog
          isOpen={dialog === 'delete'}
          title={t('ascents.deleteTitle')}
          message={t('ascents.deleteMessage')}
          onCancel={() => setDialog(null)}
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
