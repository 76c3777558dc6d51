import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState
} from 'react'
import { Keyboard } from 'react-native'

import { t } from '@/lib/i18n'

import { ActionButton } from './action-button'
import { ConfirmDialog } from './confirm-dialog'
import { FormSheet } from './form-sheet'

/** Updates the number of forms that have unsaved text. */
const UnsavedCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null)

/** Makes the parent GuardedSheet ask before it closes, while `hasUnsavedText` is true. */
export function useUnsavedTextGuard(hasUnsavedText: boolean): void {
  const setUnsavedCount = use(UnsavedCountContext)
  if (!setUnsavedCount)
    throw new Error('useUnsavedTextGuard requires a parent GuardedSheet')

  useEffect(() => {
    if (!hasUnsavedText) return
    setUnsavedCount(count => count + 1)
    return () => setUnsavedCount(count => count - 1)
  }, [hasUnsavedText, setUnsavedCount])
}

interface GuardedSheetProps {
  isOpen: boolean
  title: string
  discardTitle: string
  discardMessage: string
  onClose: () => void
  children: ReactNode
}

/** A FormSheet that asks for confirmation before it discards typed text. */
export function GuardedSheet({
  isOpen,
  title,
  discardTitle,
  discardMessage,
  onClose,
  children
}: GuardedSheetProps): ReactElement {
  const [unsavedCount, setUnsavedCount] = useState(0)
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const hasUnsavedText = unsavedCount > 0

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
        <UnsavedCountContext value={setUnsavedCount}>
          {children}
        </UnsavedCountContext>
      </FormSheet>
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={discardTitle}
        message={discardMessage}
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
