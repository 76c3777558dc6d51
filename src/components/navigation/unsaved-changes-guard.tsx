import {
  type NavigationAction,
  usePreventRemove
} from '@react-navigation/native'
import { type ReactElement, useState } from 'react'

import { t } from '@/lib/i18n'

import { useStackNavigation } from './routes'
import { ActionButton } from '../action-button'
import { ConfirmDialog } from '../confirm-dialog'

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean
}

/** Asks before the header button, a swipe or Android's back button removes the screen. */
export function UnsavedChangesGuard({
  hasUnsavedChanges
}: UnsavedChangesGuardProps): ReactElement {
  const navigation = useStackNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  )

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action)
  )

  function discardChanges(): void {
    setBlockedAction(null)
    if (blockedAction && navigation.isFocused())
      navigation.dispatch(blockedAction)
  }

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t('common.unsavedChanges.title')}
      message={t('common.unsavedChanges.hint')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      onCancel={() => setBlockedAction(null)}
    >
      <ActionButton
        variant="danger"
        label={t('common.discard')}
        onPress={discardChanges}
      />
    </ConfirmDialog>
  )
}
