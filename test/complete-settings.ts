import * as appSettings from '@/data/client/settings/app-settings'
import {
  getGenerationInputsSetting,
  getRecentResultsSetting,
  moveNumbersSetting
} from '@/data/client/settings/generation-settings'
import {
  getFiltersSetting,
  sortDirectionSetting,
  sortModeSetting
} from '@/data/client/settings/problem-list-settings'
import type { Setting } from '@/data/client/settings/settings-store'
import { getSharedImageUriSetting } from '@/data/client/settings/sharing-settings'
import { statisticsRangeSetting } from '@/data/client/settings/statistics-settings'

function createEntry<Value>(
  setting: Setting<Value>,
  value: NoInfer<Value>
): { setting: Setting<unknown>; value: unknown } {
  return { setting, value }
}

/** The lasting settings, each with a value other than its default. */
export const COMPLETE_SETTINGS = [
  createEntry(appSettings.disclaimerAcknowledgedSetting, true),
  createEntry(appSettings.unitsSetting, 'imperial'),
  createEntry(appSettings.gradeScaleSetting, 'font'),
  createEntry(appSettings.armSpanSetting, 1.778),
  createEntry(appSettings.proUnlockedSetting, true),
  createEntry(appSettings.userIdSetting, 'user-1'),
  createEntry(sortModeSetting, 'grade'),
  createEntry(sortDirectionSetting, 'descending'),
  createEntry(moveNumbersSetting, true),
  createEntry(statisticsRangeSetting, 'days90'),
  createEntry(getSharedImageUriSetting('wall-1'), 'photos/wall.jpg'),
  createEntry(getRecentResultsSetting('wall-1'), ['problem-key']),
  createEntry(getGenerationInputsSetting('wall-1'), {
    grade: 7,
    length: 'long',
    rules: [{ kind: 'excludeHold', payload: { holdId: 'a1' } }]
  }),
  createEntry(getFiltersSetting('wall-1'), {
    gradeRange: [2, 6],
    status: 'project',
    source: 'generated',
    tagIds: [],
    footRule: 'marked',
    ruleKinds: ['path'],
    holdIds: ['e3']
  })
]
