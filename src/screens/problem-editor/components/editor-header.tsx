import type { ReactElement } from 'react'

import { IconButton } from '@/components/icon-button'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { useGuardedWrite } from '@/components/use-guarded-write'
import { moveNumbersSetting } from '@/data/client/settings/generation-settings'
import { useSetting } from '@/data/client/settings/settings-context'
import { t } from '@/lib/i18n'

import type { EditorProps } from '../lib/use-editor'

interface EditorHeaderProps extends EditorProps {
  isListVisible: boolean
  onToggleList: () => void
}

export function EditorHeader({
  editor,
  isListVisible,
  onToggleList
}: EditorHeaderProps): ReactElement {
  const { saveStatus, canUndo, canRedo, dispatch } = editor
  const runWrite = useGuardedWrite()
  const [areMoveNumbersVisible, setAreMoveNumbersVisible] =
    useSetting(moveNumbersSetting)
  return (
    <ScreenHeader
      title={t(`editor.statuses.${saveStatus}`)}
      helpTopic="editing"
      menuActions={[
        {
          label: t('editor.moveNumbers'),
          icon: 'numbers',
          isChecked: areMoveNumbersVisible,
          onSelect: () =>
            runWrite(() => setAreMoveNumbersVisible(!areMoveNumbersVisible))
        },
        {
          label: t('editor.holdList'),
          icon: 'list',
          isChecked: isListVisible,
          onSelect: onToggleList
        },
        {
          label: t('editor.clearHolds'),
          icon: 'clear',
          isDestructive: true,
          onSelect: () => dispatch({ type: 'clearHolds' })
        }
      ]}
    >
      <IconButton
        icon="undo"
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <IconButton
        icon="redo"
        label={t('common.redo')}
        isDisabled={!canRedo}
        onPress={() => dispatch({ type: 'redo' })}
      />
    </ScreenHeader>
  )
}
