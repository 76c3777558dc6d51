import {
  type NavigationAction,
  usePreventRemove
} from '@react-navigation/native'
import { type ReactElement, useEffect, useState } from 'react'

import { t } from '@/lib/i18n'

import { useStackNavigation } from './routes'
import { ActionButton } from '../action-button'
import { ConfirmDialog } from '../confirm-dialog'

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean
  /** Called when the user leaves, with or without being asked. */
  onLeave?: () => void
}

/** Asks before the header button, a swipe or Android's back button removes the screen. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  onLeave
}: UnsavedChangesGuardProps): ReactElement {
  const navigation = useStackNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  )

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action)
  )

  useEffect(() => {
    if (hasUnsavedChanges || !onLeave) return
    return navigation.addListener('beforeRemove', onLeave)
  }, [navigation, hasUnsavedChanges, onLeave])

  function discardChanges(): void {
    setBlockedAction(null)
    if (!blockedAction || !navigation.isFocused()) return
    onLeave?.()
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
