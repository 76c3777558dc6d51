import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { t } from '@/lib/i18n'

import { IconButton } from './icon-button'

interface StepButtonsProps {
  /** Without it, there is no button for the previous step. */
  onBack?: () => void
  isBackDisabled?: boolean
  /** The buttons that continue. */
  children: ReactNode
}

/** The bottom row of one step in a sequence. */
export function StepButtons({
  onBack,
  isBackDisabled,
  children
}: StepButtonsProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      {onBack && (
        <IconButton
          icon="chevronLeft"
          variant="tertiary"
          label={t('wizard.previousStep')}
          isDisabled={isBackDisabled}
          onPress={onBack}
        />
      )}
      {children}
    </View>
  )
}
