import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { useDataStore } from '@/data/client/data-store-context'
import { deleteTag } from '@/data/client/mutations/tags'
import type { Tag } from '@/data/shared/tag'
import { t } from '@/lib/i18n'

import { TagNameForm } from './tag-name-form'
import { ActionButton } from '../action-button'
import { ConfirmDialog } from '../confirm-dialog'
import { IconButton } from '../icon-button'
import { ListRow } from '../list-row'
import { ListSection } from '../list-section'
import { useGuardedWrite } from '../use-guarded-write'

interface TagManagerProps {
  tags: Tag[]
  onDeleted: (tagId: string) => void
  onClose: () => void
}

/** Renames and deletes tags. */
export function TagManager({
  tags,
  onDeleted,
  onClose
}: TagManagerProps): ReactElement {
  const store = useDataStore()
  const runWrite = useGuardedWrite()
  const [tagToRename, setTagToRename] = useState<Tag | null>(null)
  const [tagToDelete, setTagToDelete] = useState<Tag | null>(null)

  function confirmDeletion(tagId: string): void {
    setTagToDelete(null)
    if (runWrite(() => store.runMutation(deleteTag, tagId))) onDeleted(tagId)
  }

  if (tagToRename) {
    return (
      <View className="gap-3">
        <TagNameForm tag={tagToRename} onSaved={() => setTagToRename(null)} />
        <ActionButton
          variant="tertiary"
          label={t('common.cancel')}
          onPress={() => setTagToRename(null)}
        />
      </View>
    )
  }
  return (
    <View className="gap-3">
      <ListSection>
        {tags.map(tag => (
          <ListRow key={tag.id} prefix="tag" title={tag.name}>
            <View className="-my-2 -mr-2 flex-row">
              <IconButton
                icon="edit"
                label={t('tags.rename', { name: tag.name })}
                onPress={() => setTagToRename(tag)}
              />
              <IconButton
                icon="delete"
                label={t('tags.delete', { name: tag.name })}
                onPress={() => setTagToDelete(tag)}
              />
            </View>
          </ListRow>
        ))}
      </ListSection>
      <ActionButton
        variant="tertiary"
        label={t('tags.finishManaging')}
        onPress={onClose}
      />
      {tagToDelete && (
        <ConfirmDialog
          isOpen
          title={t('tags.deleteTitle', { name: tagToDelete.name })}
          message={t('tags.deleteMessage')}
          onCancel={() => setTagToDelete(null)}
        >
          <ActionButton
            variant="danger"
            label={t('common.delete')}
            onPress={() => confirmDeletion(tagToDelete.id)}
          />
        </ConfirmDialog>
      )}
    </View>
  )
}
