import { cn, Surface } from 'heroui-native'
import type { ReactElement } from 'react'
import { Pressable, Text, View } from 'react-native'

import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { t } from '@/lib/i18n'
import type { HeatLevel, HeatMap } from '@/lib/statistics/heat-map'

function ScaleLabel({ text }: { text: string | number }): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      className="text-xs font-medium text-muted"
    >
      {text}
    </Text>
  )
}

/** Each level is labelled with its lowest count, because five ranges do not fit a small phone. */
function HeatScale({ levels }: { levels: HeatLevel[] }): ReactElement {
  return (
    <View accessible className="flex-1 gap-1">
      <ScaleLabel text={t('statistics.heatMap.legend')} />
      <View className="flex-row gap-0.5">
        {levels.map(({ color, minCount, maxCount }) => (
          <View key={color} className="flex-1 items-center gap-0.5">
            <View
              className="h-2.5 w-full rounded-full border border-black/10"
              style={{ backgroundColor: color }}
            />
            <ScaleLabel
              text={minCount === maxCount ? minCount : `${minCount}+`}
            />
          </View>
        ))}
      </View>
    </View>
  )
}

interface HeatLegendProps {
  heatMap: HeatMap
  isUnusedOnly: boolean
  onToggleUnused: () => void
}

export function HeatLegend({
  heatMap,
  isUnusedOnly,
  onToggleUnused
}: HeatLegendProps): ReactElement {
  const holdCount = heatMap.unusedHolds.length
  return (
    <Surface className="flex-row items-center gap-3 py-2 pr-2 pl-4">
      <HeatScale levels={heatMap.levels} />
      <Pressable
        role="checkbox"
        aria-checked={isUnusedOnly}
        aria-label={t('statistics.heatMap.showUnused', { holdCount })}
        className={cn(
          'items-center justify-center gap-1 self-stretch rounded-2xl px-3 py-1.5 active:opacity-60',
          isUnusedOnly ? 'bg-accent-soft' : 'bg-default'
        )}
        onPress={() => onToggleUnused()}
      >
        <View className="size-4.5 rounded-full border-[1.5px] border-dashed border-foreground" />
        <Text
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className={cn(
            'text-xs font-semibold',
            isUnusedOnly ? 'text-accent-soft-foreground' : 'text-foreground'
          )}
        >
          {t('statistics.heatMap.unused', { holdCount })}
        </Text>
      </Pressable>
    </Surface>
  )
}
