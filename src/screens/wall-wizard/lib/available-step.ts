import type { WizardStep } from '@/data/shared/wall'

interface DraftFiles {
  hasSourcePhoto: boolean
  hasCroppedPhoto: boolean
}

/** Returns `step`, or the earlier step that recreates a missing photo file that it needs. */
export function getAvailableStep(
  step: WizardStep,
  { hasSourcePhoto, hasCroppedPhoto }: DraftFiles
): WizardStep {
  if (step === 'tips' || step === 'photo') return step
  if (step !== 'crop' && hasCroppedPhoto) return step
  return hasSourcePhoto ? 'crop' : 'photo'
}
