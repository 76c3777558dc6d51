import { NavigationContainer } from '@react-navigation/native'
import { QueryClientProvider } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'

import { ProGateProvider } from '@/components/pro/pro-gate'
import { disclaimerAcknowledgedSetting } from '@/data/client/settings/app-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import { DisclaimerScreen } from '@/screens/disclaimer/screen'

import { DEEP_LINKS } from './deep-links'
import { createQueryClient } from './query-client'
import { StackNavigator } from './stack-navigator'
import { useNavigationTheme } from './use-navigation-theme'

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme()
  const [queryClient] = useState(createQueryClient)
  const [isAcknowledged, setIsAcknowledged] = useSetting(
    disclaimerAcknowledgedSetting
  )

  if (!isAcknowledged) {
    return <DisclaimerScreen onAcknowledge={() => setIsAcknowledged(true)} />
  }
  return (
    <QueryClientProvider client={queryClient}>
      <ProGateProvider>
        <NavigationContainer theme={theme} linking={DEEP_LINKS}>
          <StackNavigator />
        </NavigationContainer>
      </ProGateProvider>
    </QueryClientProvider>
  )
}
