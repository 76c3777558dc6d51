import { fireEvent, render, screen } from '@testing-library/react-native'
import { HeroUINativeProvider } from 'heroui-native'
import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { FormSheet } from '../form-sheet'

function Providers({ children }: { children: ReactNode }) {
  return (
    <HeroUINativeProvider config={{ devInfo: { stylingPrinciples: false } }}>
      {children}
    </HeroUINativeProvider>
  )
}

function createSheet(isOpen: boolean, onClose = jest.fn()) {
  return (
    <FormSheet
      isOpen={isOpen}
      isDismissible={false}
      title="Log ascent"
      onClose={onClose}
    >
      <Text>Note</Text>
    </FormSheet>
  )
}

function renderOpenSheet() {
  const onClose = jest.fn()
  render(createSheet(true, onClose), { wrapper: Providers })
  const nativeSheet = screen.UNSAFE_root.find(node => node.instance?.dismiss)
  return { onClose, dismiss: nativeSheet.instance.dismiss }
}

it('calls onClose on a refused swipe or back press', () => {
  const { onClose } = renderOpenSheet()

  fireEvent(screen.getByText('Note'), 'dismissAttempt')

  expect(onClose).toHaveBeenCalledTimes(1)
})

it('dismisses the native sheet when isOpen becomes false', () => {
  const { dismiss } = renderOpenSheet()

  screen.rerender(createSheet(false))

  expect(dismiss).toHaveBeenCalledTimes(1)
})

it('dismisses the native sheet when it is unmounted while open', () => {
  const { dismiss } = renderOpenSheet()

  screen.unmount()

  expect(dismiss).toHaveBeenCalledTimes(1)
})

it('does not dismiss a sheet that the user has swiped away', () => {
  const { dismiss } = renderOpenSheet()

  fireEvent(screen.getByText('Note'), 'willDismiss')
  screen.unmount()

  expect(dismiss).not.toHaveBeenCalled()
})
