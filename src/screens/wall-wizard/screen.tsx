import type { ReactElement } from 'react'

import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { useImageCleanup } from '@/components/wall-photo/use-image-cleanup'
import type { HelpTopic } from '@/data/shared/help-topic'
import type { WizardStep } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

import { AttributesStep } from './components/attributes-step'
import { CropStep } from './components/crop-step'
import { HoldsStep } from './components/holds-step'
import { PhotoStep } from './components/photo-step'
import { StepContainer } from './components/step-container'
import { StepIndicator } from './components/step-indicator'
import { TipsStep } from './components/tips-step'
import { useWizard, type Wizard } from './lib/use-wizard'

const HELP_TOPICS: Record<WizardStep, HelpTopic> = {
  tips: 'supportedWalls',
  photo: 'photographing',
  crop: 'photographing',
  attributes: 'supportedWalls',
  holds: 'ratingHolds'
}

function StepContent({ wizard }: { wizard: Wizard }): ReactElement {
  const { draft, step, openStep, setPhoto } = wizard
  if (step === 'tips') return <TipsStep onNext={() => openStep('photo')} />
  if (step === 'crop' && draft?.sourcePhoto) {
    return (
      <CropStep
        draft={draft}
        sourcePhoto={draft.sourcePhoto}
        onBack={() => openStep('photo')}
      />
    )
  }
  if (step === 'attributes' && draft) {
    return <AttributesStep draft={draft} onBack={() => openStep('crop')} />
  }
  if (step === 'holds' && draft) {
    return <HoldsStep draft={draft} onBack={() => openStep('attributes')} />
  }
  return (
    <PhotoStep
      draft={draft}
      onPicked={setPhoto}
      onBack={() => openStep('tips')}
      onNext={() => openStep('crop')}
    />
  )
}

export function WallWizardScreen({
  route
}: ScreenProps<'WallWizard'>): ReactElement {
  const wizard = useWizard(route.params.wallId)
  useImageCleanup()
  if (route.params.wallId && !wizard.draft) return <DeletedItemView />

  const { step } = wizard
  return (
    <>
      <ScreenHeader
        title={t(`wizard.steps.${step}.title`)}
        helpTopic={HELP_TOPICS[step]}
      />
      <StepIndicator step={step} />
      <StepContainer step={step}>
        <StepContent wizard={wizard} />
      </StepContainer>
    </>
  )
}
