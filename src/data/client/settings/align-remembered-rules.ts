import type { Wall } from '@/data/shared/wall'
import {
  createPhotoAlignment,
  type PhotoGeometry
} from '@/lib/geometry/photo-alignment'

import { getGenerationInputsSetting } from './generation-settings'
import type { SettingsStore } from './settings-store'

/** Keeps the path that Generate remembers for `wall` at its position in `newPhoto`. */
export function alignRememberedRules(
  settings: SettingsStore,
  wall: Wall,
  newPhoto: PhotoGeometry
): void {
  const setting = getGenerationInputsSetting(wall.id)
  const inputs = settings.getValue(setting)
  const { alignRule } = createPhotoAlignment(wall, newPhoto)
  settings.setValue(setting, { ...inputs, rules: inputs.rules.map(alignRule) })
}
