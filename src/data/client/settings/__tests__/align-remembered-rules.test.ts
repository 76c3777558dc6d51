import type { GenRule } from '@/data/shared/gen-rule'
import { mapCorners } from '@/lib/geometry/framing'
import { createTestWall } from '@/test/factories'
import { createMemorySettingsStorage } from '@/test/memory-storage'

import { alignRememberedRules } from '../align-remembered-rules'
import { getGenerationInputsSetting } from '../generation-settings'
import { createSettingsStore } from '../settings-store'

function createVerticalPath(x: number): GenRule {
  return { kind: 'path', payload: { points: [1, 0].map(y => ({ x, y })) } }
}

it('moves the remembered path with the wall', () => {
  const wall = createTestWall()
  const corners = mapCorners(wall.corners, ({ x, y }) => ({ x: x / 2, y }))
  const settings = createSettingsStore(createMemorySettingsStorage())
  const setting = getGenerationInputsSetting(wall.id)
  settings.setValue(setting, {
    ...setting.defaultValue,
    rules: [createVerticalPath(0.5)]
  })

  alignRememberedRules(settings, wall, { ...wall, corners })

  expect(settings.getValue(setting).rules).toEqual([createVerticalPath(0.25)])
})
