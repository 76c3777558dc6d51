import { type ReactElement, useState } from 'react'
import { Keyboard } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { FormSheet } from '@/components/form-sheet'
import { IconButton } from '@/components/icon-button'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { ProChip } from '@/components/pro/pro-chip'
import { useProGate } from '@/components/pro/pro-gate'
import { t } from '@/lib/i18n'

import { BasicFilters } from './basic-filters'
import { ProFilters } from './pro-filters'
import type { FilterControls } from '../lib/use-filters'

type ProFeature = 'holds' | 'tagsAndRules'

interface FilterButtonProps {
  controls: FilterControls
  hasActiveFilters: boolean
  matchCount: number
  onPickHolds: () => void
}

/** The button, and the sheet that it opens. Each change applies at once. */
export function FilterButton({
  controls,
  hasActiveFilters,
  matchCount,
  onPickHolds
}: FilterButtonProps): ReactElement {
  const { isPro, requirePro } = useProGate()
  const [isOpen, setIsOpen] = useState(false)
  const [requestedFeature, setRequestedFeature] = useState<ProFeature | null>(
    null
  )
  const holdCount = controls.filters.holdIds.length

  function openSheet(): void {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  /** The hold picker and the upsell can only appear once this sheet has closed. */
  function requestFeature(feature: ProFeature): void {
    setRequestedFeature(feature)
    setIsOpen(false)
  }

  function openRequestedFeature(): void {
    if (!requestedFeature) return
    setRequestedFeature(null)
    requirePro(requestedFeature === 'holds' ? onPickHolds : openSheet)
  }

  return (
    <>
      <IconButton
        icon="filter"
        variant={hasActiveFilters ? 'primary' : 'tertiary'}
        label={t('problemList.filters.title')}
        onPress={openSheet}
      />
      <FormSheet
        isOpen={isOpen}
        title={t('problemList.filters.title')}
        onClose={() => setIsOpen(false)}
        onDidClose={openRequestedFeature}
        footer={
          <ActionButton
            label={t('problemList.filters.apply', { count: matchCount })}
            onPress={() => setIsOpen(false)}
          />
        }
      >
        <BasicFilters {...controls} />
        <ListSection>
          <ListRow
            prefix="holds"
            title={t('problemList.filters.holds')}
            description={
              holdCount > 0
                ? t('common.holdCount', { count: holdCount })
                : t('problemList.filters.holdsHint')
            }
            onPress={() => requestFeature('holds')}
          >
            <ProChip />
          </ListRow>
          {!isPro && (
            <ListRow
              prefix="tag"
              title={t('problemList.filters.tagsAndRules')}
              onPress={() => requestFeature('tagsAndRules')}
            >
              <ProChip />
            </ListRow>
          )}
        </ListSection>
        {isPro && <ProFilters {...controls} />}
      </FormSheet>
    </>
  )
}
