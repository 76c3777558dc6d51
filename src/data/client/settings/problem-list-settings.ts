import { z } from 'zod'

import {
  EMPTY_FILTERS,
  type ProblemFilters,
  problemFiltersSchema,
  SORT_DIRECTIONS,
  SORT_MODES,
  type SortDirection,
  type SortMode
} from '@/data/shared/problem-list'

import { getWallSettingKey, type Setting } from './settings-store'

/** Both sort settings default to null, because the default direction depends on the mode. */
export const sortModeSetting: Setting<SortMode | null> = {
  key: 'sortMode',
  schema: z.enum(SORT_MODES).nullable(),
  defaultValue: null
}

export const sortDirectionSetting: Setting<SortDirection | null> = {
  key: 'sortDirection',
  schema: z.enum(SORT_DIRECTIONS).nullable(),
  defaultValue: null
}

export function getFiltersSetting(wallId: string): Setting<ProblemFilters> {
  return {
    key: getWallSettingKey(wallId, 'filters'),
    schema: problemFiltersSchema,
    defaultValue: EMPTY_FILTERS
  }
}
