import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useThemeColor } from 'heroui-native'
import type { ReactElement } from 'react'

import type { StackParams } from '@/components/navigation/routes'
import { AccountScreen } from '@/screens/account/screen'
import { BackupScreen } from '@/screens/backup/screen'
import { GenerateScreen } from '@/screens/generate/screen'
import { GenerationRulesScreen } from '@/screens/generation-rules/screen'
import { HelpIndexScreen } from '@/screens/help-index/screen'
import { HelpTopicScreen } from '@/screens/help-topic/screen'
import { ImportWallScreen } from '@/screens/import-wall/screen'
import { ProblemDetailScreen } from '@/screens/problem-detail/screen'
import { ProblemEditorScreen } from '@/screens/problem-editor/screen'
import { ProblemListScreen } from '@/screens/problem-list/screen'
import { ReplaceImageScreen } from '@/screens/replace-image/screen'
import { ShareWallScreen } from '@/screens/share-wall/screen'
import { SignInScreen } from '@/screens/sign-in/screen'
import { StatisticsScreen } from '@/screens/statistics/screen'
import { WallDetailsScreen } from '@/screens/wall-details/screen'
import { WallEditorScreen } from '@/screens/wall-editor/screen'
import { WallHomeScreen } from '@/screens/wall-home/screen'
import { WallWizardScreen } from '@/screens/wall-wizard/screen'

import { HEADER_OPTIONS } from './header-options'
import { TabNavigator } from './tab-navigator'

const Stack = createNativeStackNavigator<StackParams>()

export function StackNavigator(): ReactElement {
  const foregroundColor = useThemeColor('foreground')
  return (
    <Stack.Navigator
      screenOptions={{
        ...HEADER_OPTIONS,
        title: '',
        headerTintColor: foregroundColor,
        headerBackButtonDisplayMode: 'minimal',
        // The long-press history menu would bypass UnsavedChangesGuard.
        headerBackButtonMenuEnabled: false,
        // iOS 26 swipes back from anywhere by default, which competes with panning the wall.
        fullScreenGestureEnabled: false
      }}
    >
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false }}
      />
      <Stack.Screen name="WallWizard" component={WallWizardScreen} />
      <Stack.Screen name="WallHome" component={WallHomeScreen} />
      <Stack.Screen name="WallDetails" component={WallDetailsScreen} />
      <Stack.Screen name="WallEditor" component={WallEditorScreen} />
      <Stack.Screen name="ReplaceImage" component={ReplaceImageScreen} />
      <Stack.Screen name="Generate" component={GenerateScreen} />
      <Stack.Screen name="GenerationRules" component={GenerationRulesScreen} />
      <Stack.Screen
        name="ProblemEditor"
        component={ProblemEditorScreen}
        // Four header buttons leave no room for a centred title.
        options={{ headerTitleAlign: 'left' }}
      />
      <Stack.Screen name="ProblemList" component={ProblemListScreen} />
      <Stack.Screen name="ProblemDetail" component={ProblemDetailScreen} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen name="ShareWall" component={ShareWallScreen} />
      <Stack.Screen name="ImportWall" component={ImportWallScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="HelpIndex" component={HelpIndexScreen} />
      <Stack.Screen name="HelpTopic" component={HelpTopicScreen} />
    </Stack.Navigator>
  )
}
