import { Dialog } from 'heroui-native'
import { type ReactElement, type ReactNode, useEffect } from 'react'
import { Keyboard, ScrollView, View } from 'react-native'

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
  // The keyboard is drawn above the dialog, and would cover its buttons.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss()
  }, [isOpen])

  return (
    <Dialog isOpen={isOpen} onOpenChange={onCancel}>
      {/* A modal portal would hide the dialog from VoiceOver: HeroUI moves it to a sibling view. */}
      <Dialog.Portal>
        <Dialog.Overlay />
        <Dialog.Content
          isSwipeable={false}
          className="max-h-[85vh] w-full max-w-sm self-center"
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
