import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet'
import { type ReactElement, useEffect, useState } from 'react'
import { DeviceEventEmitter, Pressable, Text, View } from 'react-native'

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
      <View className="flex-1 justify-end bg-backdrop">
        <View
          role="dialog"
          aria-label={prompt.title}
          className="gap-2 rounded-t-3xl bg-indigo-950 p-5 pb-10"
        >
          <Text className="pb-2 text-center text-lg font-semibold text-white">
            {prompt.title}
          </Text>
          {prompt.options.map(option => (
            <Pressable
              key={option}
              role="button"
              className="min-h-11 items-center justify-center rounded-xl bg-white/15 active:opacity-60"
              onPress={() => {
                setPrompt(null)
                prompt.onSelect(option)
              }}
            >
              <Text className="text-base text-white">{option}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </TrueSheetOverlay>
  )
}
