import type { Formatters } from '@/components/use-formatters'
import { MAX_GRADE, MIN_GRADE } from '@/data/shared/limits'
import { EMPTY_FILTERS, type ProblemFilters } from '@/data/shared/problem-list'
import type { Tag } from '@/data/shared/tag'
import { toggleItem } from '@/lib/collections/toggle-item'
import { t } from '@/lib/i18n'
import { formatRange } from '@/lib/text/format-range'

export interface ActiveFilter {
  key: string
  label: string
  /** The changes that remove this filter. */
  removal: Partial<ProblemFilters>
}

/** Returns null for the whole scale. */
export function formatGradeRange(
  [min, max]: ProblemFilters['gradeRange'],
  formatGrade: Formatters['formatGrade']
): string | null {
  if (min === MIN_GRADE && max === MAX_GRADE) return null
  return formatRange(formatGrade(min), formatGrade(max))
}

export function listActiveFilters(
  filters: ProblemFilters,
  tags: Tag[],
  formatGrade: Formatters['formatGrade']
): ActiveFilter[] {
  const { status, source, tagIds, footRule, ruleKinds, holdIds } = filters
  const gradeLabel = formatGradeRange(filters.gradeRange, formatGrade)
  const candidates = [
    gradeLabel !== null && {
      key: 'gradeRange',
      label: gradeLabel,
      removal: { gradeRange: EMPTY_FILTERS.gradeRange }
    },
    status !== null && {
      key: 'status',
      label: t(`problemList.filters.statuses.${status}`),
      removal: { status: null }
    },
    source !== null && {
      key: 'source',
      label: t(`problemList.sources.${source}`),
      removal: { source: null }
    },
    holdIds.length > 0 && {
      key: 'holdIds',
      label: t('common.holdCount', { count: holdIds.length }),
      removal: { holdIds: [] }
    },
    ...tags
      .filter(tag => tagIds.includes(tag.id))
      .map(tag => ({
        key: tag.id,
        label: tag.name,
        removal: { tagIds: toggleItem(tagIds, tag.id) }
      })),
    footRule !== null && {
      key: 'footRule',
      label: t(`common.footRules.${footRule}`),
      removal: { footRule: null }
    },
    ...ruleKinds.map(kind => ({
      key: kind,
      label: t(`problemList.filters.ruleKinds.${kind}`),
      removal: { ruleKinds: toggleItem(ruleKinds, kind) }
    }))
  ]
  return candidates.filter(candidate => candidate !== false)
}
