import { cn } from 'heroui-native'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { WIZARD_STEPS, type WizardStep } from '@/data/shared/wall'
import { formatWizardProgress } from '@/lib/format/wizard-progress'
import { t } from '@/lib/i18n'

export function StepIndicator({ step }: { step: WizardStep }): ReactElement {
  const currentIndex = WIZARD_STEPS.indexOf(step)
  return (
    <View
      accessible
      aria-label={formatWizardProgress(step)}
      className="w-full max-w-2xl flex-row gap-1.5 self-center px-4 py-0.5"
    >
      {WIZARD_STEPS.map((name, index) => (
        <View key={name} className="flex-1 gap-0.5">
          <View
            className={cn(
              'h-1 rounded-full',
              index <= currentIndex ? 'bg-accent' : 'bg-separator'
            )}
          />
          <Text
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className={cn(
              'text-center text-xs',
              name === step ? 'font-semibold text-foreground' : 'text-muted'
            )}
          >
            {t(`wizard.steps.${name}.label`)}
          </Text>
        </View>
      ))}
    </View>
  )
}
