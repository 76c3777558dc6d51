import { Dialog } from 'heroui-native'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { t } from '@/lib/i18n'

import { ActionButton } from './action-button'

interface ConfirmDialogProps {
  isOpen: boolean
  title: string
  message: string
  cancelLabel?: string
  onCancel: () => void
  /** The confirming buttons, shown above the cancel button. */
  children: ReactNode
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  cancelLabel,
  onCancel,
  children
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog isOpen={isOpen} onOpenChange={onCancel}>
      <Dialog.Portal unstable_accessibilityContainerViewIsModal>
        <Dialog.Overlay />
        <Dialog.Content
          isSwipeable={false}
          className="w-full max-w-sm self-center"
        >
          <ScrollView bounces={false} contentContainerClassName="gap-5">
            <View className="gap-1.5">
              <Dialog.Title className="font-semibold">{title}</Dialog.Title>
              <Dialog.Description>{message}</Dialog.Description>
            </View>
            <View className="gap-2.5">
              {children}
              <ActionButton
                variant="tertiary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
              />
            </View>
          </ScrollView>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  )
}
