import { type ReactElement, useState } from 'react'
import { Text } from 'react-native'

import { LabeledInput } from '@/components/form/labeled-input'
import { FormSheet } from '@/components/form-sheet'
import { useStackNavigation } from '@/components/navigation/routes'
import { useGuardedWrite } from '@/components/use-guarded-write'
import { useDataStore } from '@/data/client/data-store-context'
import { resetWall } from '@/data/client/mutations/wall-drafts'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import { t } from '@/lib/i18n'

import type { ConfirmationProps } from './delete-wall-dialog'
import { DeletionButtons } from './deletion-buttons'

interface ResetFormProps {
  message: string
  onReset: () => void
  onBackUp: () => void
}

function ResetForm({
  message,
  onReset,
  onBackUp
}: ResetFormProps): ReactElement {
  const [inputText, setInputText] = useState('')
  const keyword = t('wallManagement.reset.keyword')
  return (
    <>
      <Text className="text-base text-foreground">{message}</Text>
      <LabeledInput
        label={t('wallManagement.reset.prompt', { keyword })}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={inputText}
        onChangeText={setInputText}
      />
      <DeletionButtons
        action="reset"
        isConfirmDisabled={inputText.trim().toUpperCase() !== keyword}
        onConfirm={onReset}
        onBackUp={onBackUp}
      />
    </>
  )
}

export function ResetWallSheet({
  wallId,
  isOpen,
  message,
  onClose
}: ConfirmationProps): ReactElement {
  const navigation = useStackNavigation()
  const store = useDataStore()
  const settings = useSettingsStore()
  const runGuardedWrite = useGuardedWrite()
  // On iOS a sheet stays above a pushed screen, so navigation waits until it has closed.
  const [nextScreen, setNextScreen] = useState<'WallWizard' | 'Backup' | null>(
    null
  )

  function closeSheet(screen: typeof nextScreen): void {
    setNextScreen(previousScreen => previousScreen ?? screen)
    onClose()
  }

  function confirmReset(): void {
    if (nextScreen) return
    runGuardedWrite(() => {
      store.runMutation(resetWall, wallId)
      settings.removeWallSettings(wallId)
      closeSheet('WallWizard')
    })
  }

  function openNextScreen(): void {
    setNextScreen(null)
    if (nextScreen === 'WallWizard') navigation.replace(nextScreen, { wallId })
    if (nextScreen === 'Backup') navigation.navigate(nextScreen)
  }

  return (
    <FormSheet
      isOpen={isOpen}
      title={t('wallManagement.reset.title')}
      onClose={onClose}
      onDidClose={openNextScreen}
    >
      <ResetForm
        message={message}
        onReset={confirmReset}
        onBackUp={() => closeSheet('Backup')}
      />
    </FormSheet>
  )
}
