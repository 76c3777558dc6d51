import { useEffect, useState } from 'react'

import { useDatabaseQuery } from '@/data/client/data-store-context'
import { computeWallGradeOffset } from '@/data/client/queries/generation'
import {
  armSpanSetting,
  gradeScaleSetting
} from '@/data/client/settings/app-settings'
import type { GenerationInputs } from '@/data/client/settings/generation-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import type { WallData } from '@/data/client/use-wall'
import type { GradeScale } from '@/data/shared/preferences'
import { formatGrade } from '@/lib/format/grade'
import { estimateGradeRange } from '@/lib/generation/grade-range'
import type { Range } from '@/lib/generation/range'
import { t } from '@/lib/i18n'
import { runInSlices } from '@/lib/scheduling/sliced-task'
import { formatRange } from '@/lib/text/format-range'
import { useServices } from '@/services/services-context'

function describeRange(range: Range | null, scale: GradeScale): string {
  if (!range) return t('generate.noGradeRange')
  return t('generate.gradeRange', {
    range: formatRange(
      formatGrade(range.min, scale),
      formatGrade(range.max, scale)
    )
  })
}

/** Returns the caption for the wall's estimated grade range, or '' until the first estimate ends. */
export function useGradeRangeText(
  { wall, layout }: WallData,
  { length, rules }: GenerationInputs
): string {
  const { scheduler } = useServices()
  const [gradeScale] = useSetting(gradeScaleSetting)
  const [armSpanM] = useSetting(armSpanSetting)
  const wallGradeOffset = useDatabaseQuery(computeWallGradeOffset, wall.id)
  const [text, setText] = useState('')

  useEffect(() => {
    const controller = new AbortController()
    const task = estimateGradeRange(layout, {
      length,
      rules,
      armSpanM,
      wallGradeOffset
    })
    void runInSlices(task, { scheduler, signal: controller.signal }).then(
      outcome => {
        if (outcome.status === 'cancelled') return
        setText(describeRange(outcome.result, gradeScale))
      }
    )
    return () => controller.abort()
  }, [layout, length, rules, armSpanM, wallGradeOffset, gradeScale, scheduler])

  return text
}
