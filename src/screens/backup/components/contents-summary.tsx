import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { ListSection } from '@/components/list-section'
import { t } from '@/lib/i18n'

const COUNT_NAMES = ['walls', 'problems', 'ascents'] as const

interface ContentsSummaryProps {
  counts: Record<(typeof COUNT_NAMES)[number], number>
}

export function ContentsSummary({
  counts
}: ContentsSummaryProps): ReactElement {
  return (
    <ListSection
      title={t('backup.contents')}
      footer={t(counts.walls === 0 ? 'backup.emptyHint' : 'backup.hint')}
    >
      <View className="flex-row flex-wrap justify-around gap-4 px-4 py-5">
        {COUNT_NAMES.map(name => {
          const count = counts[name]
          const label = t(`backup.counts.${name}`, { count })
          return (
            <View
              key={name}
              accessible
              aria-label={`${count} ${label}`}
              className="items-center"
            >
              <Text className="text-2xl font-bold text-foreground">
                {count}
              </Text>
              <Text className="text-sm text-muted">{label}</Text>
            </View>
          )
        })}
      </View>
    </ListSection>
  )
}
