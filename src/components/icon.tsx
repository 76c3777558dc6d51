import { SymbolView } from 'expo-symbols'
import { type ThemeColor, useThemeColor } from 'heroui-native'
import type { ReactElement } from 'react'
import { Platform, useWindowDimensions, View } from 'react-native'

import { ICON_SYMBOLS, type IconName } from './icon-symbols'

interface IconProps {
  name: IconName
  size?: number
  color?: ThemeColor
}

/** Decorative: the surrounding control carries the screen reader label. */
export function Icon({
  name,
  size = 22,
  color = 'foreground'
}: IconProps): ReactElement {
  const tintColor = useThemeColor(color)
  const { fontScale } = useWindowDimensions()
  const [sfSymbol, materialSymbol] = ICON_SYMBOLS[name]
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        // Android draws the symbol as text, which the system text size would enlarge and clip.
        size={Platform.OS === 'android' ? size / fontScale : size}
        style={{ width: size, height: size }}
        tintColor={tintColor}
      />
    </View>
  )
}
