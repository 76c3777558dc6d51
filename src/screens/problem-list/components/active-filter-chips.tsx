import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import { ChoiceChip } from '@/components/choice-chip'
import { EMPTY_FILTERS } from '@/data/shared/problem-list'
import { t } from '@/lib/i18n'

import type { ActiveFilter } from '../lib/active-filters'
import type { FilterControls } from '../lib/use-filters'

interface ActiveFilterChipsProps extends Pick<FilterControls, 'updateFilters'> {
  activeFilters: ActiveFilter[]
}

export function ActiveFilterChips({
  activeFilters,
  updateFilters
}: ActiveFilterChipsProps): ReactElement {
  return (
    <View className="flex-row items-start gap-2">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        className="max-h-28 flex-1"
        contentContainerClassName="flex-row flex-wrap gap-x-2"
      >
        {activeFilters.map(({ key, label, removal }) => (
          <ChoiceChip
            key={key}
            role="button"
            isSelected
            label={label}
            trailingIcon="close"
            accessibilityLabel={t('problemList.filters.remove', { label })}
            onPress={() => updateFilters(removal)}
          />
        ))}
      </ScrollView>
      <ChoiceChip
        role="button"
        isSelected={false}
        label={t('common.clear')}
        onPress={() => updateFilters(EMPTY_FILTERS)}
      />
    </View>
  )
}
