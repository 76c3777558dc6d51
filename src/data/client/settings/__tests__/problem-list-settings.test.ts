import { EMPTY_FILTERS } from '@/data/shared/problem-list'
import { createMemorySettingsStorage } from '@/test/memory-storage'

import {
  getFiltersSetting,
  sortDirectionSetting,
  sortModeSetting
} from '../problem-list-settings'
import { createSettingsStore } from '../settings-store'

it("keeps the sort order when a reset removes a wall's settings", () => {
  const storage = createMemorySettingsStorage()
  const settings = createSettingsStore(storage)
  settings.setValue(sortModeSetting, 'grade')
  settings.setValue(sortDirectionSetting, 'descending')
  settings.setValue(getFiltersSetting('wall-1'), EMPTY_FILTERS)

  settings.removeWallSettings('wall-1')

  expect(storage.getAllKeys()).toEqual(['sortMode', 'sortDirection'])
})

it('discards stored filters whose grade range is inverted', () => {
  const setting = getFiltersSetting('wall-1')
  const storage = createMemorySettingsStorage({
    [setting.key]: JSON.stringify({ ...EMPTY_FILTERS, gradeRange: [9, 2] })
  })

  expect(createSettingsStore(storage).getValue(setting)).toEqual(EMPTY_FILTERS)
})
