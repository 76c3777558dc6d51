import '@/global.css'

import { preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ToastHost } from '@/components/toast'
import { SettingsContext } from '@/data/client/settings/settings-context'
import { createSettingsStore } from '@/data/client/settings/settings-store'
import type { Services } from '@/services/services'
import { ServicesContext } from '@/services/services-context'

import { DatabaseProvider } from './database-provider'
import { ErrorBoundary } from './error-boundary'
import { RootNavigator } from './root-navigator'

const HERO_UI_CONFIG: HeroUINativeConfig = {
  toast: 'disabled',
  devInfo: { stylingPrinciples: false }
}

// DatabaseProvider hides the splash screen once there is a screen to show.
void preventAutoHideAsync()

export function App({ services }: { services: Services }): ReactElement {
  const [settingsStore] = useState(() =>
    createSettingsStore(services.settingsStorage)
  )
  // Menus and dialogs render at HeroUINativeProvider, so they see only the contexts above it.
  return (
    <ServicesContext value={services}>
      <SettingsContext value={settingsStore}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <HeroUINativeProvider config={HERO_UI_CONFIG}>
                <StatusBar style="auto" />
                <View className="flex-1 bg-background">
                  <DatabaseProvider>
                    <ErrorBoundary crashReporter={services.crashReporter}>
                      <RootNavigator />
                    </ErrorBoundary>
                  </DatabaseProvider>
                </View>
                <ToastHost />
              </HeroUINativeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SettingsContext>
    </ServicesContext>
  )
}
