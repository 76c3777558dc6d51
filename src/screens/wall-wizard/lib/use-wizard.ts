import { useState } from 'react'

import { useGuardedWrite } from '@/components/use-guarded-write'
import { usePhotoUri } from '@/components/wall-photo/use-photo-uri'
import {
  useDatabaseQuery,
  useDataStore
} from '@/data/client/data-store-context'
import {
  createWallDraft,
  replaceDraftPhoto,
  setWizardStep
} from '@/data/client/mutations/wall-drafts'
import { findWall } from '@/data/client/queries/walls'
import type { Wall, WallPhoto, WizardStep } from '@/data/shared/wall'

import { getAvailableStep } from './available-step'

export interface Wizard {
  /** Null until there is a photo, so that reading the tips leaves no empty draft. */
  draft: Wall | null
  step: WizardStep
  openStep: (step: WizardStep) => void
  setPhoto: (photo: WallPhoto) => void
}

export function useWizard(initialWallId = ''): Wizard {
  const store = useDataStore()
  const runGuardedWrite = useGuardedWrite()
  const [wallId, setWallId] = useState(initialWallId)
  const [stepWithoutDraft, setStepWithoutDraft] = useState<WizardStep>('tips')
  const draft = useDatabaseQuery(findWall, wallId)
  const hasSourcePhoto = usePhotoUri(draft?.sourcePhoto) !== null
  const hasCroppedPhoto = usePhotoUri(draft) !== null

  function openStep(step: WizardStep): void {
    if (draft)
      runGuardedWrite(() => store.runMutation(setWizardStep, wallId, step))
    else setStepWithoutDraft(step)
  }

  function setPhoto(photo: WallPhoto): void {
    runGuardedWrite(() => {
      if (draft) store.runMutation(replaceDraftPhoto, wallId, photo)
      else setWallId(store.runMutation(createWallDraft, photo))
    })
  }

  const step = getAvailableStep(draft?.wizardStep ?? stepWithoutDraft, {
    hasSourcePhoto,
    hasCroppedPhoto
  })
  return { draft, step, openStep, setPhoto }
}
