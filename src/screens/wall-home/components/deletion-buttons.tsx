import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { useAsyncAction } from '@/components/use-async-action'
import { waitForPaint } from '@/components/wait-for-paint'
import { t } from '@/lib/i18n'

import type { DestructiveAction } from '../lib/deletion-message'

interface DeletionButtonsProps {
  action: DestructiveAction
  isConfirmDisabled?: boolean
  /** Called once a spinner is visible, because deleting thousands of problems takes about a second. */
  onConfirm: () => void
  onBackUp: () => void
}

export function DeletionButtons({
  action,
  isConfirmDisabled,
  onConfirm,
  onBackUp
}: DeletionButtonsProps): ReactElement {
  const { isPending, runAction } = useAsyncAction(t('common.writeFailed'))
  return (
    <View className="gap-2.5">
      <ActionButton
        variant="danger"
        label={t(`wallManagement.${action}.${isPending ? 'pending' : 'title'}`)}
        isPending={isPending}
        isDisabled={isConfirmDisabled}
        onPress={() => runAction(() => waitForPaint().then(onConfirm))}
      />
      <ActionButton
        variant="tertiary"
        icon="backup"
        label={t('wallManagement.backUpFirst')}
        isDisabled={isPending}
        onPress={onBackUp}
      />
    </View>
  )
}
