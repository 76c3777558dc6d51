import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** Leaves room for a field's error message above the keyboard. */
const KEYBOARD_OFFSET_PT = 56

/** A scrolling column of readable width that keeps the focused field above the keyboard. */
export function ScrollScreen({
  children
}: {
  children: ReactNode
}): ReactElement {
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET_PT}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
    >
      <View className="w-full max-w-2xl grow gap-6 self-center p-4">
        {children}
      </View>
    </KeyboardAwareScrollView>
  )
}
