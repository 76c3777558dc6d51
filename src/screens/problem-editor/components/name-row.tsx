import { Input } from 'heroui-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { createUnusedName } from '@/components/generation/random-values'
import { Icon } from '@/components/icon'
import { IconButton } from '@/components/icon-button'
import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { useFormatters } from '@/components/use-formatters'
import { useDataStore } from '@/data/client/data-store-context'
import { t } from '@/lib/i18n'

import type { EditorError } from '../lib/editor-document'
import type { EditorProps } from '../lib/use-editor'

interface NameRowProps extends EditorProps {
  errors: EditorError[]
  onPressGrade: () => void
}

export function NameRow({
  editor,
  errors,
  onPressGrade
}: NameRowProps): ReactElement {
  const { values, wallData, dispatch } = editor
  const store = useDataStore()
  const { formatGrade } = useFormatters()
  const grade = formatGrade(values.grade)

  function setRandomName(): void {
    dispatch({
      type: 'setRandomName',
      name: createUnusedName(store, wallData.wall.id)
    })
  }

  return (
    <View className="flex-row gap-2">
      <View className="flex-1 justify-center">
        <Input
          aria-label={t('editor.name')}
          placeholder={t('editor.name')}
          value={values.name}
          isInvalid={
            errors.includes('NO_NAME') || errors.includes('NAME_TOO_LONG')
          }
          autoCapitalize="words"
          returnKeyType="done"
          selectTextOnFocus={!editor.isNameTyped && editor.saveStatus === 'new'}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="pr-12 text-[17px] font-semibold"
          onChangeText={name => dispatch({ type: 'typeName', name })}
        />
        <View className="absolute right-0.5">
          <IconButton
            icon="dice"
            label={t('editor.randomName')}
            onPress={setRandomName}
          />
        </View>
      </View>
      <ActionButton
        variant="secondary"
        label={grade}
        accessibilityLabel={t('editor.gradeButton', { grade })}
        className="min-w-19 gap-0.5 rounded-[14px] pr-2 pl-3"
        onPress={onPressGrade}
      >
        <Icon name="chevronDown" size={16} color="accent-soft-foreground" />
      </ActionButton>
    </View>
  )
}
