import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet'
import { type ReactElement, useEffect, useState } from 'react'
import {
  DeviceEventEmitter,
  Pressable,
  StyleSheet,
  Text,
  View
} from 'react-native'

const PROMPT_EVENT = 'devPrompt'

interface Prompt {
  title: string
  options: readonly string[]
  onSelect(option: string): void
}

/** Shows a fake's own sheet above the app, and resolves to the selected option. */
export function showDevPrompt<Option extends string>(
  title: string,
  options: readonly Option[]
): Promise<Option> {
  return new Promise(onSelect =>
    DeviceEventEmitter.emit(PROMPT_EVENT, { title, options, onSelect })
  )
}

export function DevPromptHost(): ReactElement | null {
  const [prompt, setPrompt] = useState<Prompt | null>(null)

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(PROMPT_EVENT, setPrompt)
    return () => subscription.remove()
  }, [])

  if (!prompt) return null
  return (
    <TrueSheetOverlay>
      <View style={styles.backdrop}>
        <View role="dialog" aria-label={prompt.title} style={styles.sheet}>
          <Text style={styles.title}>{prompt.title}</Text>
          {prompt.options.map(option => (
            <Pressable
              key={option}
              role="button"
              style={({ pressed }) => [
                styles.option,
                pressed && styles.pressed
              ]}
              onPress={() => {
                setPrompt(null)
                prompt.onSelect(option)
              }}
            >
              <Text style={styles.label}>{option}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </TrueSheetOverlay>
  )
}

// Tailwind generates only the classes that src/ uses.
const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#0008' },
  sheet: { gap: 8, padding: 20, paddingBottom: 56, backgroundColor: '#1e1b4b' },
  title: {
    paddingBottom: 8,
    textAlign: 'center',
    color: 'white',
    fontSize: 18,
    fontWeight: '600'
  },
  option: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: '#3730a3'
  },
  pressed: { opacity: 0.6 },
  label: { color: 'white', fontSize: 16 }
})
