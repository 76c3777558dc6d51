import type { ReactElement } from 'react'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { Notice } from '@/components/notice'
import { StatusView } from '@/components/status-view'
import { StepButtons } from '@/components/step-buttons'
import { WallCanvas } from '@/components/wall-canvas/wall-canvas'
import { PhotoSourceButtons } from '@/components/wall-photo/photo-source-buttons'
import { usePhotoUri } from '@/components/wall-photo/use-photo-uri'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listHolds } from '@/data/client/queries/holds'
import type { Wall, WallPhoto } from '@/data/shared/wall'
import { t } from '@/lib/i18n'

function MarkedHoldsNotice({
  wallId
}: {
  wallId: string
}): ReactElement | null {
  const count = useDatabaseQuery(listHolds, wallId).length
  if (count === 0) return null
  return (
    <Notice
      severity="warning"
      title={t('wizard.photo.clearsHolds', { count })}
    />
  )
}

interface PhotoStepProps {
  draft: Wall | null
  onPicked: (photo: WallPhoto) => void
  onBack: () => void
  onNext: () => void
}

export function PhotoStep({
  draft,
  onPicked,
  onBack,
  onNext
}: PhotoStepProps): ReactElement {
  const hasPhoto = usePhotoUri(draft?.sourcePhoto) !== null
  return (
    <>
      {hasPhoto && draft?.sourcePhoto ? (
        <WallCanvas
          photo={draft.sourcePhoto}
          holds={[]}
          accessibilityLabel={t('wizard.photo.preview')}
        />
      ) : (
        <StatusView
          illustration="camera"
          title={t('wizard.photo.emptyTitle')}
          hint={t('wizard.photo.emptyHint')}
        />
      )}
      <ActionBar>
        {draft && <MarkedHoldsNotice wallId={draft.id} />}
        <PhotoSourceButtons isPrimary={!hasPhoto} onPicked={onPicked} />
        <StepButtons onBack={onBack}>
          <ActionButton
            variant={hasPhoto ? 'primary' : 'tertiary'}
            className="flex-1"
            label={t('wizard.next')}
            isDisabled={!hasPhoto}
            onPress={onNext}
          />
        </StepButtons>
      </ActionBar>
    </>
  )
}
