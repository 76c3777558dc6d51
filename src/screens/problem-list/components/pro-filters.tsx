import type { ReactElement } from 'react'

import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listTags } from '@/data/client/queries/tags'
import { FOOT_RULES } from '@/data/shared/gen-rule'
import { ruleFilterSchema } from '@/data/shared/problem-list'
import { toggleItem } from '@/lib/collections/toggle-item'
import { t } from '@/lib/i18n'

import { ChipGroup } from './chip-group'
import type { FilterControls } from '../lib/use-filters'

export function ProFilters({
  filters,
  updateFilters
}: FilterControls): ReactElement {
  const tags = useDatabaseQuery(listTags)
  const { tagIds, ruleKinds } = filters
  return (
    <>
      <ChipGroup
        title={t('tags.title')}
        options={tags}
        emptyText={t('problemList.filters.noTags')}
        getLabel={tag => tag.name}
        isSelected={tag => tagIds.includes(tag.id)}
        onToggle={tag => updateFilters({ tagIds: toggleItem(tagIds, tag.id) })}
      />
      <ChipGroup
        title={t('problemList.filters.footRule')}
        options={FOOT_RULES}
        getLabel={footRule => t(`common.footRules.${footRule}`)}
        isSelected={footRule => footRule === filters.footRule}
        onToggle={(footRule, isSelected) =>
          updateFilters({ footRule: isSelected ? footRule : null })
        }
      />
      <ChipGroup
        title={t('problemList.filters.ruleKind')}
        options={ruleFilterSchema.options}
        getLabel={kind => t(`problemList.filters.ruleKinds.${kind}`)}
        isSelected={kind => ruleKinds.includes(kind)}
        onToggle={kind =>
          updateFilters({ ruleKinds: toggleItem(ruleKinds, kind) })
        }
      />
    </>
  )
}
