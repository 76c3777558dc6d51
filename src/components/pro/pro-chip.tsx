import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { proUnlockedSetting } from '@/data/client/settings/app-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import { t } from '@/lib/i18n'

import { MAX_CONTROL_FONT_SCALE } from '../text-scale'

/** Marks a Pro feature for a free user, and renders nothing for a Pro user. */
export function ProChip(): ReactElement | null {
  const [isPro] = useSetting(proUnlockedSetting)
  if (isPro) return null
  return (
    <View className="rounded-full bg-accent-soft px-2 py-0.5">
      <Text
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="text-xs font-semibold text-accent-soft-foreground"
      >
        {t('common.pro')}
      </Text>
    </View>
  )
}
