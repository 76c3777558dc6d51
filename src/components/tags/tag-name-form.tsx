import { FieldError, Input, Label, TextField } from 'heroui-native'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { useDataStore } from '@/data/client/data-store-context'
import { createTag, renameTag } from '@/data/client/mutations/tags'
import { findTagByName } from '@/data/client/queries/tags'
import { MAX_TAG_LENGTH } from '@/data/shared/limits'
import { type Tag, tagNameSchema } from '@/data/shared/tag'
import { t } from '@/lib/i18n'

import { useUnsavedTextGuard } from '../guarded-sheet'
import { IconButton } from '../icon-button'
import { useGuardedWrite } from '../use-guarded-write'

interface TagNameFormProps {
  /** The tag to rename. Without it, the form creates tags. */
  tag?: Tag
  onSaved: (tagId: string) => void
}

export function TagNameForm({ tag, onSaved }: TagNameFormProps): ReactElement {
  const store = useDataStore()
  const runWrite = useGuardedWrite()
  const [name, setName] = useState(tag?.name ?? '')
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const label = t(tag ? 'tags.name' : 'tags.newTag')
  const isBlank = name.trim() === ''
  useUnsavedTextGuard(!isBlank && name.trim() !== tag?.name)

  function validateName(): string | null {
    if (!tagNameSchema.safeParse(name).success) {
      return t('common.tooLong', { max: MAX_TAG_LENGTH })
    }
    const existingTag = store.runQuery(findTagByName, name)
    const isTaken = tag && existingTag && existingTag.id !== tag.id
    return isTaken ? t('tags.nameTaken') : null
  }

  function submitName(): void {
    if (isBlank) return
    const message = validateName()
    setErrorMessage(message)
    if (message) return
    runWrite(() => {
      if (tag) store.runMutation(renameTag, tag.id, name)
      onSaved(tag ? tag.id : store.runMutation(createTag, name))
      setName('')
    })
  }

  function changeName(text: string): void {
    setName(text)
    setErrorMessage(null)
  }

  return (
    <TextField isInvalid={errorMessage !== null}>
      <Label>{label}</Label>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Input
            aria-label={label}
            variant="secondary"
            placeholder={t('tags.placeholder')}
            autoFocus={tag !== undefined}
            returnKeyType="done"
            value={name}
            onChangeText={changeName}
            onSubmitEditing={submitName}
          />
        </View>
        <IconButton
          variant="primary"
          icon={tag ? 'check' : 'add'}
          label={t(tag ? 'tags.saveName' : 'tags.add')}
          isDisabled={isBlank}
          onPress={submitName}
        />
      </View>
      <FieldError>{errorMessage}</FieldError>
    </TextField>
  )
}
