import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { ListSection } from '@/components/list-section'
import { MarkerIcon } from '@/components/marker-icon'
import { t } from '@/lib/i18n'

/** Each marker's top left corner, in points within the 112 × 200 pt wall. */
const MARKERS = [
  { role: 'end', left: 58, top: 2 },
  { role: 'hand', left: 24, top: 38 },
  { role: 'hand', left: 66, top: 72 },
  { role: 'hand', left: 30, top: 106 },
  { role: 'start', left: 54, top: 142 },
  { role: 'foot', left: 20, top: 170 },
  { role: 'foot', left: 76, top: 172 }
] as const
const ZONES = ['end', 'hand', 'start'] as const

export function GenerationZones(): ReactElement {
  return (
    <ListSection title={t('help.zones.title')}>
      <View className="flex-row gap-4 p-4">
        <View className="h-50 w-28 justify-between overflow-hidden rounded-xl bg-surface-secondary">
          <View className="h-[15%] bg-separator" />
          <View className="h-[30%] bg-separator" />
          {MARKERS.map(({ role, left, top }) => (
            <View key={top} className="absolute" style={{ left, top }}>
              <MarkerIcon kind={role} size={26} />
            </View>
          ))}
        </View>
        <View className="flex-1 justify-between gap-2">
          {ZONES.map(zone => (
            <View key={zone} accessible>
              <Text className="text-base font-medium text-foreground">
                {t(`help.zones.${zone}.title`)}
              </Text>
              <Text className="text-sm text-muted">
                {t(`help.zones.${zone}.text`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ListSection>
  )
}
