import type { ReactElement } from 'react'

import { ActionButton } from '@/components/action-button'
import { t } from '@/lib/i18n'

export function BackupButton({
  onPress
}: {
  onPress: () => void
}): ReactElement {
  return (
    <ActionButton
      variant="tertiary"
      icon="backup"
      label={t('wallManagement.backUpFirst')}
      onPress={onPress}
    />
  )
}
