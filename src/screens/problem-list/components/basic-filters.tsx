import type { ReactElement } from 'react'
import { View } from 'react-native'

import { FieldHeading } from '@/components/form/field-heading'
import { ValueSlider } from '@/components/form/value-slider'
import { useFormatters } from '@/components/use-formatters'
import { MAX_GRADE, MIN_GRADE } from '@/data/shared/limits'
import { PROBLEM_SOURCES } from '@/data/shared/problem'
import { STATUS_FILTERS } from '@/data/shared/problem-list'
import { t } from '@/lib/i18n'

import { ChipGroup } from './chip-group'
import { formatGradeRange } from '../lib/active-filters'
import type { FilterControls } from '../lib/use-filters'

export function BasicFilters({
  filters,
  updateFilters
}: FilterControls): ReactElement {
  const { formatGrade } = useFormatters()
  return (
    <>
      <View>
        <FieldHeading
          label={t('problemList.filters.grade')}
          value={
            formatGradeRange(filters.gradeRange, formatGrade) ??
            t('problemList.filters.anyGrade')
          }
        />
        <ValueSlider
          accessibilityLabel={t('problemList.filters.grade')}
          values={filters.gradeRange}
          min={MIN_GRADE}
          max={MAX_GRADE}
          formatValue={formatGrade}
          onChange={([min, max]) => updateFilters({ gradeRange: [min, max] })}
        />
      </View>
      <ChipGroup
        title={t('problemList.filters.status')}
        options={STATUS_FILTERS}
        getLabel={status => t(`problemList.filters.statuses.${status}`)}
        isSelected={status => status === filters.status}
        onToggle={(status, isSelected) =>
          updateFilters({ status: isSelected ? status : null })
        }
      />
      <ChipGroup
        title={t('problemList.filters.source')}
        options={PROBLEM_SOURCES}
        getLabel={source => t(`problemList.sources.${source}`)}
        isSelected={source => source === filters.source}
        onToggle={(source, isSelected) =>
          updateFilters({ source: isSelected ? source : null })
        }
      />
    </>
  )
}
