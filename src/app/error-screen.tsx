import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { StatusView } from '@/components/status-view'
import { t } from '@/lib/i18n'

interface ErrorScreenProps {
  cause: 'database' | 'render'
  onRetry: () => void
}

/** Replaces the whole app, so it needs neither the navigator nor the database. */
export function ErrorScreen({
  cause,
  onRetry
}: ErrorScreenProps): ReactElement {
  return (
    <View className="flex-1 pt-safe">
      <StatusView
        illustration="warning"
        title={t(`errors.${cause}.title`)}
        hint={t(`errors.${cause}.hint`)}
      >
        <ActionButton label={t(`errors.${cause}.retry`)} onPress={onRetry} />
      </StatusView>
    </View>
  )
}
