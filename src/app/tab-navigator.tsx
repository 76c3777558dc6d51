import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator
} from '@react-navigation/bottom-tabs'
import { useThemeColor } from 'heroui-native'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/icon'
import type { IconName } from '@/components/icon-symbols'
import type { TabParams } from '@/components/navigation/routes'
import { t } from '@/lib/i18n'
import { LogbookScreen } from '@/screens/logbook/screen'
import { SettingsScreen } from '@/screens/settings/screen'
import { WallsScreen } from '@/screens/walls/screen'

import { HEADER_OPTIONS } from './header-options'

const TAB_BAR_HEIGHT_PT = 56

const Tab = createBottomTabNavigator<TabParams>()

function createTabOptions(
  title: string,
  icon: IconName
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={24} color={focused ? 'accent' : 'muted'} />
    )
  }
}

export function TabNavigator(): ReactElement {
  const { bottom } = useSafeAreaInsets()
  const mutedColor = useThemeColor('muted')
  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADER_OPTIONS,
        headerRightContainerStyle: { paddingRight: 4 },
        tabBarStyle: { height: TAB_BAR_HEIGHT_PT + bottom },
        tabBarInactiveTintColor: mutedColor,
        tabBarLabelStyle: { fontSize: 12, fontWeight: '500' }
      }}
    >
      <Tab.Screen
        name="Walls"
        component={WallsScreen}
        options={createTabOptions(t('common.tabs.walls'), 'wall')}
      />
      <Tab.Screen
        name="Logbook"
        component={LogbookScreen}
        options={createTabOptions(t('common.tabs.logbook'), 'logbook')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  )
}
