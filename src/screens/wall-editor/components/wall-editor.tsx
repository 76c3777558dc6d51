import { type ReactElement, useState } from 'react'

import { ActionButton } from '@/components/action-button'
import { ConfirmDialog } from '@/components/confirm-dialog'
import { HoldEditor } from '@/components/hold-editor/hold-editor'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard'
import { useSaveAndClose } from '@/components/navigation/use-save-and-close'
import { PhotoReplacement } from '@/components/wall-photo/photo-replacement'
import { useDataStore } from '@/data/client/data-store-context'
import { type FramedPhoto, saveWallEdits } from '@/data/client/mutations/walls'
import { alignRememberedRules } from '@/data/client/settings/align-remembered-rules'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import type { Hold, Wall } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

import { useWallEdits } from '../lib/use-wall-edits'

const PRO_TOOLS = ['mark', 'rate', 'type', 'erase'] as const

interface WallEditorProps {
  savedWall: Wall
  savedHolds: Hold[]
}

export function WallEditor({
  savedWall,
  savedHolds
}: WallEditorProps): ReactElement {
  const store = useDataStore()
  const settings = useSettingsStore()
  const edits = useWallEdits(savedWall, savedHolds)
  const { isSaved, saveAndClose } = useSaveAndClose(t('wallManagement.saved'))
  const [isReplacingPhoto, setIsReplacingPhoto] = useState(false)
  const [isConfirmingSave, setIsConfirmingSave] = useState(false)

  const { editor, wall, newPhoto, affectedProblemCount: count } = edits
  const affectedProblemsText = t('wallManagement.editor.affectedProblems', {
    count
  })

  function saveEdits(): void {
    setIsConfirmingSave(false)
    saveAndClose(() => {
      store.runMutation(saveWallEdits, wall.id, {
        holds: editor.holds,
        photo: newPhoto
      })
      if (newPhoto) alignRememberedRules(settings, savedWall, newPhoto)
    })
  }

  function finishReplacement(photo: FramedPhoto): void {
    edits.replacePhoto(photo)
    setIsReplacingPhoto(false)
  }

  return (
    <>
      {isReplacingPhoto ? (
        <PhotoReplacement
          previousPhoto={wall}
          holds={editor.holds}
          submitLabel={t('common.done')}
          onSubmit={finishReplacement}
          onCancel={() => setIsReplacingPhoto(false)}
        />
      ) : (
        <>
          <ScreenHeader
            title={t('wallManagement.editor.title')}
            helpTopic="ratingHolds"
            menuActions={[
              {
                label: t('wallManagement.replaceImage.title'),
                icon: 'photo',
                onSelect: () => setIsReplacingPhoto(true)
              }
            ]}
          />
          <HoldEditor
            editor={editor}
            wall={wall}
            bounds={edits.bounds}
            tools={PRO_TOOLS}
            warning={count > 0 ? affectedProblemsText : undefined}
            submitLabel={t('common.save')}
            onSubmit={count > 0 ? () => setIsConfirmingSave(true) : saveEdits}
          />
        </>
      )}
      <ConfirmDialog
        isOpen={isConfirmingSave}
        title={affectedProblemsText}
        message={t('wallManagement.editor.affectedHint', { count })}
        onCancel={() => setIsConfirmingSave(false)}
      >
        <ActionButton
          label={t('wallManagement.editor.saveAnyway')}
          onPress={saveEdits}
        />
      </ConfirmDialog>
      <UnsavedChangesGuard hasUnsavedChanges={edits.hasChanges && !isSaved} />
    </>
  )
}
