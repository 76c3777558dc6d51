import { type ReactElement, useState } from 'react'

import type { FramedPhoto } from '@/data/client/mutations/walls'
import { FULL_IMAGE_RECT, type Hold, type WallPhoto } from '@/data/shared/wall'
import { validateCorners } from '@/lib/geometry/corners'
import { createFraming } from '@/lib/geometry/framing'
import {
  createPhotoAlignment,
  type PhotoGeometry
} from '@/lib/geometry/photo-alignment'
import { t } from '@/lib/i18n'

import { FramingEditor } from './framing-editor'
import { PhotoSourceButtons } from './photo-source-buttons'
import { ActionBar } from '../action-bar'
import { ActionButton } from '../action-button'
import { ScreenHeader } from '../navigation/screen-header'
import { StatusView } from '../status-view'
import { RatingLayer } from '../wall-canvas/rating-layer'

interface AlignmentProps {
  /** The photo on which `holds` were marked. */
  previousPhoto: PhotoGeometry
  holds: Hold[]
  submitLabel: string
  onSubmit: (photo: FramedPhoto) => void
}

interface AlignmentStepProps extends AlignmentProps {
  photo: WallPhoto
  onBack: () => void
}

/** Previews the markers on the new photo, so that the user can line them up. */
function AlignmentStep({
  previousPhoto,
  holds,
  ...editorProps
}: AlignmentStepProps): ReactElement {
  const [framing, setFraming] = useState(() =>
    createFraming(FULL_IMAGE_RECT, previousPhoto.corners)
  )
  const { corners } = framing
  const { alignHold } = createPhotoAlignment(previousPhoto, {
    ...editorProps.photo,
    corners
  })
  return (
    <FramingEditor
      {...editorProps}
      framing={framing}
      caption={{ hint: t('wallManagement.replaceImage.alignHint') }}
      onChange={setFraming}
    >
      {!validateCorners(corners) && (
        <RatingLayer holds={holds.map(alignHold)} />
      )}
    </FramingEditor>
  )
}

interface PhotoReplacementProps extends AlignmentProps {
  onCancel: () => void
}

/** Picks a new photo of a wall and marks its corners. It writes nothing to the database. */
export function PhotoReplacement({
  onCancel,
  ...alignmentProps
}: PhotoReplacementProps): ReactElement {
  const [photo, setPhoto] = useState<WallPhoto | null>(null)
  return (
    <>
      <ScreenHeader
        title={t('wallManagement.replaceImage.title')}
        helpTopic="photographing"
      />
      {photo ? (
        <AlignmentStep
          {...alignmentProps}
          photo={photo}
          onBack={() => setPhoto(null)}
        />
      ) : (
        <>
          <StatusView
            illustration="camera"
            title={t('wallManagement.replaceImage.pickTitle')}
            hint={t('wallManagement.replaceImage.pickHint')}
          />
          <ActionBar>
            <PhotoSourceButtons isPrimary onPicked={setPhoto} />
            <ActionButton
              variant="ghost"
              label={t('common.cancel')}
              onPress={onCancel}
            />
          </ActionBar>
        </>
      )}
    </>
  )
}
