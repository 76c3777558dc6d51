import { type ReactElement, useState } from 'react'
import { Text, View } from 'react-native'

import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listTags } from '@/data/client/queries/tags'
import { toggleItem } from '@/lib/collections/toggle-item'
import { t } from '@/lib/i18n'

import { TagManager } from './tag-manager'
import { TagNameForm } from './tag-name-form'
import { ActionButton } from '../action-button'
import { ChoiceChip } from '../choice-chip'

interface TagPickerProps {
  selectedTagIds: string[]
  onChange: (tagIds: string[]) => void
}

/** GuardedSheet content that selects tags. Creating, renaming and deleting a tag are written at once. */
export function TagPicker({
  selectedTagIds,
  onChange
}: TagPickerProps): ReactElement {
  const tags = useDatabaseQuery(listTags)
  const [isManaging, setIsManaging] = useState(false)
  const hasTags = tags.length > 0
  if (isManaging && !hasTags) setIsManaging(false)

  function setTagSelected(tagId: string, isSelected: boolean): void {
    if (selectedTagIds.includes(tagId) === isSelected) return
    onChange(toggleItem(selectedTagIds, tagId))
  }

  return (
    <>
      {isManaging && (
        <TagManager
          tags={tags}
          onDeleted={tagId => setTagSelected(tagId, false)}
          onClose={() => setIsManaging(false)}
        />
      )}
      {/* Stays mounted, so that TagNameForm keeps its text. */}
      <View className={isManaging ? 'hidden' : 'gap-3'}>
        {hasTags ? (
          <View className="flex-row flex-wrap gap-x-2">
            {tags.map(({ id, name }) => {
              const isSelected = selectedTagIds.includes(id)
              return (
                <ChoiceChip
                  key={id}
                  role="checkbox"
                  label={name}
                  isSelected={isSelected}
                  trailingIcon={isSelected ? 'check' : undefined}
                  onPress={() => setTagSelected(id, !isSelected)}
                />
              )
            })}
          </View>
        ) : (
          <Text className="text-sm text-muted">{t('tags.empty')}</Text>
        )}
        <TagNameForm onSaved={tagId => setTagSelected(tagId, true)} />
        {hasTags && (
          <ActionButton
            variant="tertiary"
            label={t('tags.manage')}
            onPress={() => setIsManaging(true)}
          />
        )}
      </View>
    </>
  )
}
