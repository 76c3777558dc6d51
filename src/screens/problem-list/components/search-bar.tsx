import { SearchField } from 'heroui-native'
import type { ReactElement } from 'react'

import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { t } from '@/lib/i18n'

interface SearchBarProps {
  searchText: string
  onChange: (searchText: string) => void
}

export function SearchBar({
  searchText,
  onChange
}: SearchBarProps): ReactElement {
  return (
    <SearchField className="mr-2 flex-1" value={searchText} onChange={onChange}>
      <SearchField.Group>
        <SearchField.SearchIcon />
        <SearchField.Input
          accessibilityLabel={t('problemList.search')}
          placeholder={t('problemList.search')}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        />
        <SearchField.ClearButton
          variant="ghost"
          accessibilityLabel={t('problemList.clearSearch')}
          className="-mr-2.5 size-11"
        />
      </SearchField.Group>
    </SearchField>
  )
}
