import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet'
import type { ReactElement } from 'react'
import { AccessibilityInfo, Text, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'

import { Icon } from './icon'

const TOAST_STYLES = {
  success: { icon: 'checkCircle', color: 'success', durationMs: 2000 },
  info: { icon: 'info', color: 'muted', durationMs: 3500 },
  error: { icon: 'error', color: 'danger', durationMs: 5000 }
} as const

type ToastType = keyof typeof TOAST_STYLES

function showToast(type: ToastType, title: string, hint?: string): void {
  const visibilityTime = TOAST_STYLES[type].durationMs
  Toast.show({ type, text1: title, text2: hint, visibilityTime })
  AccessibilityInfo.announceForAccessibility(`${title} ${hint ?? ''}`)
}

export function showSuccessToast(title: string, hint?: string): void {
  showToast('success', title, hint)
}

export function showInfoToast(title: string, hint?: string): void {
  showToast('info', title, hint)
}

export function showErrorToast(title: string, hint?: string): void {
  showToast('error', title, hint)
}

function renderToast({
  type,
  isVisible,
  text1,
  text2
}: ToastConfigParams<unknown>): ReactElement {
  const { icon, color } = TOAST_STYLES[type as ToastType]
  return (
    // The margins keep the header's back button reachable.
    <View
      role="status"
      aria-hidden={!isVisible}
      className="pointer-events-none mx-14 max-w-sm flex-row items-center gap-2.5 rounded-3xl border border-border bg-overlay px-4 py-2.5 shadow-overlay"
    >
      <Icon name={icon} color={color} size={20} />
      <View className="shrink">
        <Text className="text-[15px] font-semibold text-foreground">
          {text1}
        </Text>
        {text2 ? <Text className="text-sm text-muted">{text2}</Text> : null}
      </View>
    </View>
  )
}

const TOAST_CONFIG = {
  success: renderToast,
  info: renderToast,
  error: renderToast
}

/** Draws toasts above every screen and sheet. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets()
  return (
    <TrueSheetOverlay>
      <Toast config={TOAST_CONFIG} topOffset={top + 8} />
    </TrueSheetOverlay>
  )
}
