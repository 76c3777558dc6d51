import type { ReactElement } from 'react'

import { SharedWallCard } from '@/components/account/shared-wall-card'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { Notice } from '@/components/notice'
import { ScrollScreen } from '@/components/scroll-screen'
import { WallImage } from '@/components/wall-image'
import type { WallData } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'

import { ShareCodeCard } from './share-code-card'
import { StopShareButton } from './stop-share-button'
import type { ShareStatus } from '../lib/share-status'

interface ShareDetailsProps {
  wallData: WallData
  status: ShareStatus
}

export function ShareDetails({
  wallData: { wall, holds },
  status
}: ShareDetailsProps): ReactElement {
  const { kind } = status
  const shareCode = 'shareCode' in status ? status.shareCode : null
  return (
    // The key scrolls back to the top, where a new code appears.
    <ScrollScreen key={shareCode}>
      {kind !== 'current' && kind !== 'unshared' && (
        <Notice
          severity={kind === 'outdated' ? 'warning' : 'info'}
          title={t(`sharing.share.notices.${kind}.title`)}
          hint={t(`sharing.share.notices.${kind}.hint`)}
        />
      )}
      {shareCode !== null && (
        <ShareCodeCard shareCode={shareCode} wallName={wall.name} />
      )}
      <SharedWallCard wall={wall} holdCount={holds.length}>
        <WallImage photo={wall} resolution="thumbnail" contentFit="cover" />
      </SharedWallCard>
      {shareCode === null ? (
        <ListSection>
          <ListRow
            prefix="holds"
            title={t('sharing.share.included.title')}
            description={t('sharing.share.included.text')}
          />
          <ListRow
            prefix="privacy"
            title={t('sharing.share.excluded.title')}
            description={t('sharing.share.excluded.text')}
          />
        </ListSection>
      ) : (
        <StopShareButton shareCode={shareCode} />
      )}
    </ScrollScreen>
  )
}
