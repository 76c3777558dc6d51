import type { ReactElement } from 'react'

import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { PhotoTips } from '@/components/illustrations/photo-tips'
import { SupportedWalls } from '@/components/illustrations/supported-walls'
import { ScrollScreen } from '@/components/scroll-screen'
import { t } from '@/lib/i18n'

export function TipsStep({ onNext }: { onNext: () => void }): ReactElement {
  return (
    <>
      <ScrollScreen>
        <PhotoTips />
        <SupportedWalls />
      </ScrollScreen>
      <ActionBar>
        <ActionButton label={t('wizard.next')} onPress={onNext} />
      </ActionBar>
    </>
  )
}
