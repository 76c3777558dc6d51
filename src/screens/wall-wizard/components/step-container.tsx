import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { View } from 'react-native'

import type { WizardStep } from '@/data/shared/wall'

const DOUBLE_TAP_INTERVAL_MS = 300

interface StepContainerProps {
  step: WizardStep
  children: ReactNode
}

/** Covers a new step briefly: its Next button is where a double tap's second tap lands. */
export function StepContainer({
  step,
  children
}: StepContainerProps): ReactElement {
  const [interactiveStep, setInteractiveStep] = useState(step)

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setInteractiveStep(step),
      DOUBLE_TAP_INTERVAL_MS
    )
    return () => clearTimeout(timeoutId)
  }, [step])

  return (
    <View className="flex-1">
      {children}
      {step !== interactiveStep && (
        <View collapsable={false} className="absolute inset-0" />
      )}
    </View>
  )
}
