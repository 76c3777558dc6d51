import { Image } from 'expo-image'
import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'

import { SharedWallCard } from '@/components/account/shared-wall-card'
import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { playSuccessHaptic } from '@/components/haptics'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { useStackNavigation } from '@/components/navigation/routes'
import { ScrollScreen } from '@/components/scroll-screen'
import { showSuccessToast } from '@/components/toast'
import { useAsyncAction } from '@/components/use-async-action'
import { useDataStore } from '@/data/client/data-store-context'
import { importWalls } from '@/data/client/import-walls'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

import { ReportSheet } from './report-sheet'
import type { DownloadedShare } from '../lib/download-share'

interface ImportPreviewProps {
  share: DownloadedShare
  onChangeCode: () => void
}

export function ImportPreview({
  share: { shareCode, wall, jpegBytes, previewUri },
  onChangeCode
}: ImportPreviewProps): ReactElement {
  const { imageStorage } = useServices()
  const store = useDataStore()
  const navigation = useStackNavigation()
  const { isPending, runAction } = useAsyncAction(t('sharing.import.failed'))
  const [isReporting, setIsReporting] = useState(false)

  async function importWall(): Promise<void> {
    const [wallId] = await importWalls(store, imageStorage, [
      { wall, jpegBytes }
    ])
    playSuccessHaptic()
    showSuccessToast(t('sharing.import.done'))
    if (navigation.isFocused()) navigation.replace('WallHome', { wallId })
  }

  return (
    <>
      <ScrollScreen>
        <SharedWallCard wall={wall} holdCount={wall.holds.length}>
          <Image
            source={{ uri: previewUri }}
            alt={wall.name}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </SharedWallCard>
        <ListSection>
          <ListRow
            prefix="copy"
            title={t('sharing.import.previewTitle')}
            description={t('sharing.import.previewHint')}
          />
        </ListSection>
        <ListSection>
          <ListRow
            prefix="search"
            title={t('sharing.import.changeCode')}
            onPress={onChangeCode}
          />
          <ListRow
            prefix="report"
            title={t('sharing.report.action')}
            isDestructive
            onPress={() => setIsReporting(true)}
          />
        </ListSection>
      </ScrollScreen>
      <ActionBar>
        <ActionButton
          icon="import"
          label={t('sharing.import.submit')}
          isPending={isPending}
          onPress={() => runAction(importWall)}
        />
      </ActionBar>
      <ReportSheet
        shareCode={shareCode}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  )
}
