import { Surface } from 'heroui-native'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { describeFailure } from '@/components/generation/describe-failure'
import { Notice } from '@/components/notice'
import { useFormatters } from '@/components/use-formatters'
import type { GenRule } from '@/data/shared/gen-rule'
import type { GenerationFailure } from '@/lib/generation/generate-problem'
import type { GenerationSettings } from '@/lib/generation/generation-request'
import { t } from '@/lib/i18n'

interface FailureCardProps {
  failure: GenerationFailure
  rules: GenRule[]
  onTrySettings: (settings: GenerationSettings) => void
}

/** Overlays the canvas, so that a failure does not move the controls. */
export function FailureCard({
  failure,
  rules,
  onTrySettings
}: FailureCardProps): ReactElement {
  const formatters = useFormatters()
  const { nearestSettings } = failure
  return (
    <View className="absolute inset-0 items-center justify-end px-4 py-1">
      <Surface className="w-full max-w-xl shrink p-2">
        <ScrollView bounces={false} contentContainerClassName="gap-2">
          <Notice
            severity="warning"
            title={t('generate.failed')}
            hint={describeFailure(failure, rules, formatters)}
          />
          {nearestSettings && (
            <ActionButton
              variant="secondary"
              label={t('generate.tryNearest', {
                grade: formatters.formatGrade(nearestSettings.grade),
                length: t(`generate.lengths.${nearestSettings.length}`)
              })}
              onPress={() => onTrySettings(nearestSettings)}
            />
          )}
        </ScrollView>
      </Surface>
    </View>
  )
}
