import type { ReactElement } from 'react'

import { t } from '@/lib/i18n'

import { ActionButton } from '../action-button'
import { ConfirmDialog } from '../confirm-dialog'

interface StopShareDialogProps {
  isOpen: boolean
  onClose: () => void
  onConfirm: () => void
}

export function StopShareDialog({
  isOpen,
  onClose,
  onConfirm
}: StopShareDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('sharing.stop.title')}
      message={t('sharing.stop.message')}
      onCancel={onClose}
    >
      <ActionButton
        variant="danger"
        label={t('sharing.stop.action')}
        onPress={() => {
          onClose()
          onConfirm()
        }}
      />
    </ConfirmDialog>
  )
}
