import type { ReactElement } from 'react'

import { ConfirmDialog } from '@/components/confirm-dialog'
import { useStackNavigation } from '@/components/navigation/routes'
import { useCloseScreen } from '@/components/navigation/use-close-screen'
import { useDeleteWall } from '@/components/use-delete-wall'
import { t } from '@/lib/i18n'

import { DeletionButtons } from './deletion-buttons'

export interface ConfirmationProps {
  wallId: string
  isOpen: boolean
  message: string
  onClose: () => void
}

export function DeleteWallDialog({
  wallId,
  isOpen,
  message,
  onClose
}: ConfirmationProps): ReactElement {
  const navigation = useStackNavigation()
  const closeScreen = useCloseScreen()
  const deleteWall = useDeleteWall()

  function confirmDeletion(): void {
    onClose()
    if (deleteWall(wallId)) closeScreen()
  }

  function openBackup(): void {
    onClose()
    navigation.navigate('Backup')
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('wallManagement.delete.question')}
      message={message}
      onCancel={onClose}
    >
      <DeletionButtons
        action="delete"
        onConfirm={confirmDeletion}
        onBackUp={openBackup}
      />
    </ConfirmDialog>
  )
}
