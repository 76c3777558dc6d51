import { createMemorySettingsStorage } from '@/test/memory-storage'

import { armSpanSetting, unitsSetting } from '../app-settings'
import { createSettingsStore, getWallSettingKey } from '../settings-store'

function createWallSetting(wallId: string) {
  return { ...unitsSetting, key: getWallSettingKey(wallId, 'units') }
}

it('reads a value that an earlier store wrote', () => {
  const storage = createMemorySettingsStorage()
  createSettingsStore(storage).setValue(unitsSetting, 'imperial')

  expect(createSettingsStore(storage).getValue(unitsSetting)).toBe('imperial')
})

it.each(['"nautical"', '{', ''])('falls back to the default for %j', json => {
  const storage = createMemorySettingsStorage({ units: json })

  expect(createSettingsStore(storage).getValue(unitsSetting)).toBe('metric')
})

it('keeps a valid setting beside a corrupt one', () => {
  const storage = createMemorySettingsStorage({ units: '{', armSpanM: '1.4' })
  const store = createSettingsStore(storage)
  store.getValue(unitsSetting)

  expect(store.getValue(armSpanSetting)).toBe(1.4)
})

it('removes the settings of one wall only', () => {
  const store = createSettingsStore(createMemorySettingsStorage())
  const settings = [
    createWallSetting('1'),
    createWallSetting('12'),
    unitsSetting
  ]
  settings.forEach(setting => store.setValue(setting, 'imperial'))

  store.removeWallSettings('1')

  expect(settings.map(setting => store.getValue(setting))).toEqual([
    'metric',
    'imperial',
    'imperial'
  ])
})
