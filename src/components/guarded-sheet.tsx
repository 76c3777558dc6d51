import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useState
} from 'react'
import { Keyboard } from 'react-native'

import { t } from '@/lib/i18n'

import { ActionButton } from './action-button'
import { ConfirmDialog } from './confirm-dialog'
import { FormSheet } from './form-sheet'

const UnsavedTextContext = createContext<
  ((hasUnsavedText: boolean) => void) | null
>(null)

/** Makes the parent GuardedSheet ask before it closes, while `hasUnsavedText` is true. */
export function useUnsavedTextGuard(hasUnsavedText: boolean): void {
  const setHasUnsavedText = use(UnsavedTextContext)
  if (!setHasUnsavedText)
    throw new Error('useUnsavedTextGuard requires a parent GuardedSheet')

  useEffect(() => {
    setHasUnsavedText(hasUnsavedText)
    return () => setHasUnsavedText(false)
  }, [hasUnsavedText, setHasUnsavedText])
}

interface GuardedSheetProps {
  isOpen: boolean
  title: string
  /** The title of the confirmation dialog. */
  discardTitle: string
  onClose: () => void
  /** At most one mounted descendant calls useUnsavedTextGuard. */
  children: ReactNode
}

/** A FormSheet that asks for confirmation before it discards typed text. */
export function GuardedSheet({
  isOpen,
  title,
  discardTitle,
  onClose,
  children
}: GuardedSheetProps): ReactElement {
  const [hasUnsavedText, setHasUnsavedText] = useState(false)
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  function openDialog(): void {
    Keyboard.dismiss()
    setIsDialogOpen(true)
  }

  function discardText(): void {
    setIsDialogOpen(false)
    onClose()
  }

  return (
    <>
      <FormSheet
        isOpen={isOpen}
        title={title}
        isDismissible={!hasUnsavedText}
        onClose={hasUnsavedText ? openDialog : onClose}
      >
        <UnsavedTextContext value={setHasUnsavedText}>
          {children}
        </UnsavedTextContext>
      </FormSheet>
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={discardTitle}
        message={t('common.unsavedChanges.hint')}
        cancelLabel={t('common.unsavedChanges.keepEditing')}
        onCancel={() => setIsDialogOpen(false)}
      >
        <ActionButton
          variant="danger"
          label={t('common.discard')}
          onPress={discardText}
        />
      </ConfirmDialog>
    </>
  )
}
