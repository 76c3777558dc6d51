import { type ReactElement, useState } from 'react'

import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { t } from '@/lib/i18n'

import { ImportPreview } from './components/import-preview'
import { ShareCodeForm } from './components/share-code-form'
import type { DownloadedShare } from './lib/download-share'

function ImportSteps({ initialCode }: { initialCode: string }): ReactElement {
  const [share, setShare] = useState<DownloadedShare | null>(null)
  return share ? (
    <ImportPreview share={share} onChangeCode={() => setShare(null)} />
  ) : (
    <ShareCodeForm initialCode={initialCode} onDownloaded={setShare} />
  )
}

export function ImportWallScreen({
  route
}: ScreenProps<'ImportWall'>): ReactElement {
  const code = route.params?.code ?? ''
  return (
    <>
      <ScreenHeader title={t('sharing.import.title')} helpTopic="sharing" />
      {/* The key restarts the steps when another link opens this screen. */}
      <ImportSteps key={code} initialCode={code} />
    </>
  )
}
