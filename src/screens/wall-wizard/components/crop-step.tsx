import type { ReactElement } from 'react'

import { useGuardedWrite } from '@/components/use-guarded-write'
import type { Caption } from '@/components/wall-canvas/canvas-caption'
import { RatingLayer } from '@/components/wall-canvas/rating-layer'
import { FramingEditor } from '@/components/wall-photo/framing-editor'
import {
  useDatabaseQuery,
  useDataStore
} from '@/data/client/data-store-context'
import { completeCropStep } from '@/data/client/mutations/wall-drafts'
import { listHolds } from '@/data/client/queries/holds'
import { useSetting } from '@/data/client/settings/settings-context'
import { getDraftFramingSetting } from '@/data/client/settings/wizard-settings'
import {
  FULL_IMAGE_RECT,
  type SourcePhoto,
  type Wall
} from '@/data/shared/wall'
import {
  createFraming,
  isPointInsideRect,
  recropHolds
} from '@/lib/geometry/framing'
import { t } from '@/lib/i18n'

interface CropStepProps {
  draft: Wall
  sourcePhoto: SourcePhoto
  onBack: () => void
}

function getCroppedHoldsCaption(count: number): Caption | undefined {
  if (count === 0) return undefined
  return {
    severity: 'warning',
    title: t('wizard.framing.croppedHolds', { count }),
    hint: t('wizard.framing.croppedHoldsHint')
  }
}

export function CropStep({
  draft,
  sourcePhoto,
  onBack
}: CropStepProps): ReactElement {
  const store = useDataStore()
  const runGuardedWrite = useGuardedWrite()
  const [editedFraming, setEditedFraming] = useSetting(
    getDraftFramingSetting(draft.id, sourcePhoto)
  )
  const framing =
    editedFraming ?? createFraming(sourcePhoto.crop, draft.corners)

  const holds = useDatabaseQuery(listHolds, draft.id)
  const sourceHolds = recropHolds(holds, sourcePhoto.crop, FULL_IMAGE_RECT)
  const croppedHolds = sourceHolds.filter(
    hold => !isPointInsideRect(hold, framing.crop)
  )

  return (
    <FramingEditor
      photo={sourcePhoto}
      framing={framing}
      caption={getCroppedHoldsCaption(croppedHolds.length)}
      submitLabel={t('wizard.next')}
      onChange={setEditedFraming}
      onSubmit={photo =>
        runGuardedWrite(() =>
          store.runMutation(completeCropStep, draft.id, photo, framing.crop)
        )
      }
      onBack={onBack}
    >
      <RatingLayer holds={sourceHolds} />
    </FramingEditor>
  )
}
