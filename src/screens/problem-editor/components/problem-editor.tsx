import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { ActionBar } from '@/components/action-bar'
import { LogAscentSheet } from '@/components/ascents/log-ascent-sheet'
import { GuardedSheet } from '@/components/guarded-sheet'
import { playSelectionHaptic } from '@/components/haptics'
import type { ProblemEditorParams } from '@/components/navigation/routes'
import type { WallData } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'

import { DetailsForm } from './details-form'
import { DraftGuard } from './draft-guard'
import { EditorCanvas } from './editor-canvas'
import { EditorHeader } from './editor-header'
import { HoldList } from './hold-list'
import { NameRow } from './name-row'
import { RoleBar } from './role-bar'
import { StatusLines } from './status-lines'
import { Toolbar } from './toolbar'
import type { TapMode } from '../lib/hold-roles'
import { useEditor } from '../lib/use-editor'
import { useGeneratorActions } from '../lib/use-generator-actions'
import { useSaveActions } from '../lib/use-save-actions'

interface ProblemEditorProps {
  wallData: WallData
  params: ProblemEditorParams
}

export function ProblemEditor({
  wallData,
  params
}: ProblemEditorProps): ReactElement {
  const editor = useEditor(wallData, params)
  const saveActions = useSaveActions(editor)
  const generatorActions = useGeneratorActions(editor)
  const [tapMode, setTapMode] = useState<TapMode>('cycle')
  const [isListVisible, setIsListVisible] = useState(false)
  const [openSheet, setOpenSheet] = useState<'details' | 'ascent' | null>(null)
  const { dispatch } = editor
  const { errors } = saveActions
  const HoldPicker = isListVisible ? HoldList : EditorCanvas

  function tapHold(holdId: string): void {
    playSelectionHaptic()
    dispatch({ type: 'tapHold', holdId, tapMode })
  }

  function openAscentSheet(): void {
    if (saveActions.saveChanges()) setOpenSheet('ascent')
  }

  return (
    <>
      <EditorHeader
        editor={editor}
        isListVisible={isListVisible}
        onToggleList={() => setIsListVisible(!isListVisible)}
      />
      <View className="w-full max-w-2xl gap-1.5 self-center px-4 pt-0.5 pb-1">
        <NameRow
          editor={editor}
          errors={errors}
          onPressGrade={() => setOpenSheet('details')}
        />
        <StatusLines editor={editor} errors={errors} tapMode={tapMode} />
      </View>
      <HoldPicker editor={editor} onTapHold={tapHold} />
      <ActionBar className="gap-2 pt-1">
        <RoleBar
          holds={editor.values.holds}
          tapMode={tapMode}
          onChange={setTapMode}
        />
        <Toolbar
          saveStatus={editor.saveStatus}
          saveActions={saveActions}
          generatorActions={generatorActions}
          onLogAscent={openAscentSheet}
        />
      </ActionBar>
      <GuardedSheet
        isOpen={openSheet === 'details'}
        title={t('editor.details.title')}
        discardTitle={t('tags.discardTitle')}
        discardMessage={t('tags.discardMessage')}
        onClose={() => setOpenSheet(null)}
      >
        <DetailsForm editor={editor} />
      </GuardedSheet>
      <LogAscentSheet
        isOpen={openSheet === 'ascent'}
        problemId={editor.problemId}
        onClose={() => setOpenSheet(null)}
      />
      <DraftGuard editor={editor} />
    </>
  )
}
