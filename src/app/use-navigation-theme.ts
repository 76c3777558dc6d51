import { DefaultTheme, type Theme } from '@react-navigation/native'
import { useThemeColor } from 'heroui-native'
import { useUniwind } from 'uniwind'

/** Returns the colours of global.css in React Navigation's format. */
export function useNavigationTheme(): Theme {
  const { theme } = useUniwind()
  const [primary, background, text, border, notification] = useThemeColor([
    'accent',
    'background',
    'foreground',
    'border',
    'danger'
  ])
  return {
    dark: theme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary,
      background,
      card: background,
      text,
      border,
      notification
    }
  }
}
