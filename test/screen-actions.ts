import { notifyManager } from '@tanstack/react-query'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { View } from 'react-native'

// The default scheduler is a timer, which fires after act() has returned.
notifyManager.setScheduler(queueMicrotask)

export async function pressButton(name: string | RegExp): Promise<void> {
  // A dialog's button follows the screen's button of the same name.
  const buttons = await screen.findAllByRole('button', { name })
  await act(async () => void fireEvent.press(buttons[buttons.length - 1]))
}

export async function pressText(text: string | RegExp): Promise<void> {
  const element = await screen.findByText(text)
  await act(async () => fireEvent.press(element))
}

export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}

/** Sends a layout event to `element`, or to its nearest ancestor that handles one. */
export async function emitLayout(
  element: ReturnType<typeof screen.getByText>
): Promise<void> {
  // HeroUI treats a menu at y = 0 as not yet positioned.
  const layout = { x: 0, y: 100, width: 300, height: 300 }
  await act(async () =>
    fireEvent(element, 'layout', { nativeEvent: { layout } })
  )
}

/** A menu accepts presses only after its trigger and its content have been measured. */
export async function selectMenuItem(label: string): Promise<void> {
  jest
    .mocked(View.prototype.measure)
    .mockImplementation(callback => callback(0, 0, 44, 44, 0, 0))
  await pressButton('More actions')
  await emitLayout(await screen.findByText(label))
  await pressText(label)
}
