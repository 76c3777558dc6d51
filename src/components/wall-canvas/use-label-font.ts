import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { type SkFont, useFont } from '@shopify/react-native-skia'

/** Returns the typeface for numbers on the wall, or null while it loads. */
export function useLabelFont(fontSize: number): SkFont | null {
  return useFont(Inter_700Bold, fontSize)
}
