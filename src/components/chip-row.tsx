import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'

/** One line of chips that scrolls into its parent's 16 pt margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="min-h-11 items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  )
}
