import { Button } from 'heroui-native'
import type { ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'

import { ActionMenu } from '@/components/action-menu'
import { playSelectionHaptic } from '@/components/haptics'
import { Icon } from '@/components/icon'
import { IconButton } from '@/components/icon-button'
import type { IconName } from '@/components/icon-symbols'
import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import {
  SORT_MODES,
  type SortMode,
  type SortOrder
} from '@/data/shared/problem-list'
import { t } from '@/lib/i18n'
import {
  resolveSortOrder,
  reverseSortOrder
} from '@/lib/problem-list/sort-problems'

const MODE_ICONS: Record<SortMode, IconName> = {
  newest: 'calendar',
  grade: 'grade',
  name: 'list',
  mostSent: 'statistics'
}

function formatSortOrder({ mode, direction }: SortOrder): string {
  return t(`problemList.sort.orders.${mode}.${direction}`)
}

interface SortControlProps {
  sortOrder: SortOrder
  onChange: (sortOrder: SortOrder) => void
}

export function SortControl({
  sortOrder,
  onChange
}: SortControlProps): ReactElement {
  const order = formatSortOrder(sortOrder)

  function selectOrder(nextOrder: SortOrder): void {
    playSelectionHaptic()
    AccessibilityInfo.announceForAccessibility(formatSortOrder(nextOrder))
    onChange(nextOrder)
  }

  function selectMode(mode: SortMode): void {
    if (mode !== sortOrder.mode) selectOrder(resolveSortOrder(mode))
  }

  return (
    <View className="flex-row items-center">
      <ActionMenu
        align="start"
        actions={SORT_MODES.map(mode => ({
          label: t(`problemList.sort.modes.${mode}`),
          icon: MODE_ICONS[mode],
          isChecked: mode === sortOrder.mode,
          onSelect: () => selectMode(mode)
        }))}
      >
        <Button
          variant="ghost"
          aria-label={t('problemList.sort.button', { order })}
          className="h-auto min-h-11 gap-1 pr-2 pl-4"
        >
          <Button.Label
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="text-[15px] font-semibold text-accent"
          >
            {order}
          </Button.Label>
          <Icon name="chevronDown" size={16} color="accent" />
        </Button>
      </ActionMenu>
      <IconButton
        icon="sort"
        label={t('problemList.sort.reverse')}
        onPress={() => selectOrder(reverseSortOrder(sortOrder))}
      />
    </View>
  )
}
