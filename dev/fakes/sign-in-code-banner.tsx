import { setStringAsync } from 'expo-clipboard'
import { type ReactElement, useEffect, useState } from 'react'
import { DeviceEventEmitter, Pressable, StyleSheet, Text } from 'react-native'
import { initialWindowMetrics } from 'react-native-safe-area-context'

import { signInCodeSchema } from '@/data/shared/auth'
import type { ApiClient } from '@/services/api/api-client'

import { fetchIssuedCode } from '../server/issued-code'

const CODE_EVENT = 'devSignInCode'

/** Anything but a sign-in code hides the banner, such as the real server's NOT_FOUND. */
function showCode(code: unknown): void {
  DeviceEventEmitter.emit(
    CODE_EVENT,
    signInCodeSchema.safeParse(code).data ?? null
  )
}

/** Wraps `api` so that the banner shows each code that the fake server issues, until it is used. */
export function addCodeBanner(api: ApiClient, apiUrl: string): ApiClient {
  return {
    ...api,
    async requestCode(email, signal) {
      await api.requestCode(email, signal)
      fetchIssuedCode(apiUrl, email).then(showCode, () => showCode(null))
    },
    async verifyCode(email, code, signal) {
      const session = await api.verifyCode(email, code, signal)
      showCode(null)
      return session
    }
  }
}

/** Replaces the sign-in email. A tap copies the code and hides the banner. */
export function SignInCodeBanner(): ReactElement | null {
  const [code, setCode] = useState<string | null>(null)

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(CODE_EVENT, setCode)
    return () => subscription.remove()
  }, [])

  if (!code) return null
  return (
    <Pressable
      role="button"
      style={styles.banner}
      onPress={() => {
        void setStringAsync(code)
        setCode(null)
      }}
    >
      <Text style={styles.code}>Your code is {code}</Text>
      <Text style={styles.hint}>Test inbox · tap to copy</Text>
    </Pressable>
  )
}

// Tailwind generates only the classes that src/ uses.
const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 4,
    // Leaves the header's buttons reachable.
    left: 64,
    right: 64,
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 16,
    backgroundColor: '#1e1b4b'
  },
  code: { color: 'white', fontSize: 16, fontWeight: '600' },
  hint: { color: '#c7d2fe', fontSize: 12 }
})
