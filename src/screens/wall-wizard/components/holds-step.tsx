import { type ReactElement, useEffect, useEffectEvent } from 'react'

import { playSuccessHaptic } from '@/components/haptics'
import { HoldEditor } from '@/components/hold-editor/hold-editor'
import { useHoldEditor } from '@/components/hold-editor/use-hold-editor'
import { useStackNavigation } from '@/components/navigation/routes'
import { useGuardedWrite } from '@/components/use-guarded-write'
import {
  useDatabaseQuery,
  useDataStore
} from '@/data/client/data-store-context'
import { saveHolds } from '@/data/client/mutations/holds'
import { finishWallDraft } from '@/data/client/mutations/wall-drafts'
import { listHolds } from '@/data/client/queries/holds'
import { useSettingsStore } from '@/data/client/settings/settings-context'
import { FULL_IMAGE_RECT, type Hold, type Wall } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

const WIZARD_TOOLS = ['mark', 'rate', 'erase'] as const

/** Saves every change, and refreshes the other screens only when the step closes. */
function useHoldsAutosave(wallId: string, holds: Hold[]): void {
  const store = useDataStore()
  const runGuardedWrite = useGuardedWrite()
  const autosaveHolds = useEffectEvent((changedHolds: Hold[]) => {
    runGuardedWrite(() => store.runAutosave(saveHolds, wallId, changedHolds))
  })
  // Repeats the last write too, in case it failed.
  const publishHolds = useEffectEvent(() => {
    autosaveHolds(holds)
    store.invalidateQueries()
  })

  useEffect(() => autosaveHolds(holds), [holds])
  useEffect(() => () => publishHolds(), [])
}

interface HoldsStepProps {
  draft: Wall
  onBack: () => void
}

export function HoldsStep({ draft, onBack }: HoldsStepProps): ReactElement {
  const wallId = draft.id
  const navigation = useStackNavigation()
  const store = useDataStore()
  const settings = useSettingsStore()
  const runGuardedWrite = useGuardedWrite()
  const editor = useHoldEditor(useDatabaseQuery(listHolds, wallId))
  useHoldsAutosave(wallId, editor.holds)

  function finishWall(): void {
    if (!navigation.isFocused()) return
    const isSaved = runGuardedWrite(() =>
      store.runMutation(finishWallDraft, wallId, editor.holds)
    )
    if (!isSaved) return
    settings.removeWallSettings(wallId)
    playSuccessHaptic()
    navigation.replace('WallHome', { wallId })
  }

  return (
    <HoldEditor
      editor={editor}
      wall={draft}
      bounds={FULL_IMAGE_RECT}
      tools={WIZARD_TOOLS}
      submitLabel={t('wizard.finish')}
      onSubmit={finishWall}
      onBack={onBack}
    />
  )
}
