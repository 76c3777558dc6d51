import {
  type NavigatorScreenParams,
  useNavigation
} from '@react-navigation/native'
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps
} from '@react-navigation/native-stack'

import type { HelpTopic } from '@/data/shared/help-topic'
import type { ProblemValues } from '@/data/shared/problem'

export type TabParams = Record<'Walls' | 'Logbook' | 'Settings', undefined>

interface WallParams {
  wallId: string
}

export interface ProblemEditorParams extends WallParams {
  /** The saved problem to edit. Without it, the editor creates a problem. */
  problemId?: string
  /** A result of the generator. */
  generatedValues?: ProblemValues
  /** Unsaved edits to resume. */
  draftId?: string
}

interface StackRoutes {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  /** Without a wallId, the wizard starts a new wall. */
  WallWizard: Partial<WallParams>
  WallHome: WallParams
  WallDetails: WallParams
  WallEditor: WallParams
  ReplaceImage: WallParams
  Generate: WallParams
  GenerationRules: WallParams
  ProblemEditor: ProblemEditorParams
  ProblemList: WallParams
  /** Previous and Next follow `siblingIds`, the order of the list that opened the problem. */
  ProblemDetail: { problemId: string; siblingIds?: string[] }
  Statistics: WallParams
  ShareWall: WallParams
  ImportWall: { code?: string } | undefined
  SignIn: undefined
  Account: undefined
  Backup: undefined
  HelpIndex: undefined
  HelpTopic: { topic: HelpTopic }
}

/** React Navigation needs a mapped type, because an interface has no index signature. */
export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] }

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>()
}
