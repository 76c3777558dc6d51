import type { ReactElement, ReactNode } from 'react'

import type { FramedPhoto } from '@/data/client/mutations/walls'
import type { Circle, WallPhoto } from '@/data/shared/wall'
import { type CornersError, validateCorners } from '@/lib/geometry/corners'
import { type Framing, getCroppedCorners } from '@/lib/geometry/framing'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

import { cropPhoto } from './crop-photo'
import { useHandleDrag } from './use-handle-drag'
import { usePhotoUri } from './use-photo-uri'
import { ActionBar } from '../action-bar'
import { ActionButton } from '../action-button'
import { useDisabledSwipeBack } from '../navigation/use-disabled-swipe-back'
import { StepButtons } from '../step-buttons'
import { useAsyncAction } from '../use-async-action'
import { CanvasCaption, type Caption } from '../wall-canvas/canvas-caption'
import { FramingLayer } from '../wall-canvas/framing-layer'
import { MagnifierLayer } from '../wall-canvas/magnifier-layer'
import { WallCanvas } from '../wall-canvas/wall-canvas'

/** Keeps the handles clear of Android's back gesture at the screen's edges. */
const CANVAS_PADDING_PT = 30
const NO_HOLDS: Circle[] = []

interface FramingEditorProps {
  /** The uncropped photo. */
  photo: WallPhoto
  framing: Framing
  onChange: (framing: Framing) => void
  /** Replaces the instructions while the corners are valid. */
  caption?: Partial<Caption>
  submitLabel: string
  onSubmit: (photo: FramedPhoto) => void
  onBack: () => void
  /** Canvas layers, drawn under the handles. */
  children?: ReactNode
}

function getErrorCaption(error: CornersError): Caption {
  return {
    severity: 'error',
    title: t(`wizard.framing.errors.${error}.title`),
    hint: t(`wizard.framing.errors.${error}.hint`)
  }
}

/** Crops a photo and marks the wall's corners in it. */
export function FramingEditor({
  photo,
  framing,
  onChange,
  caption,
  submitLabel,
  onSubmit,
  onBack,
  children
}: FramingEditorProps): ReactElement {
  const { imageStorage } = useServices()
  const uri = usePhotoUri(photo)
  const { isPending, runAction } = useAsyncAction(t('wizard.framing.failed'))
  const { previewFraming, magnifier, dragOverride } = useHandleDrag(
    framing,
    onChange
  )
  useDisabledSwipeBack()

  const corners = getCroppedCorners(framing)
  const cornersError = validateCorners(corners)

  async function submitFraming(): Promise<void> {
    const croppedPhoto = await cropPhoto(imageStorage, photo, framing.crop)
    onSubmit({ ...croppedPhoto, corners })
  }

  return (
    <>
      <WallCanvas
        photo={photo}
        holds={NO_HOLDS}
        padding={CANVAS_PADDING_PT}
        accessibilityLabel={t('wizard.framing.canvas')}
        dragOverride={isPending ? undefined : dragOverride}
      >
        {children}
        <FramingLayer framing={previewFraming} isValid={!cornersError} />
        <MagnifierLayer uri={uri} magnifier={magnifier} />
      </WallCanvas>
      <ActionBar className="pt-0">
        <CanvasCaption
          title={t('wizard.framing.title')}
          hint={t('wizard.framing.hint')}
          {...(cornersError ? getErrorCaption(cornersError) : caption)}
        />
        <StepButtons isBackDisabled={isPending} onBack={onBack}>
          <ActionButton
            className="flex-1"
            label={submitLabel}
            isPending={isPending}
            isDisabled={cornersError !== null}
            onPress={() => runAction(submitFraming)}
          />
        </StepButtons>
      </ActionBar>
    </>
  )
}
