import { Surface } from 'heroui-native'
import { type ReactElement, useState } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { ConfirmDialog } from '@/components/confirm-dialog'
import { IconButton } from '@/components/icon-button'
import { useStackNavigation } from '@/components/navigation/routes'
import { useDeleteWall } from '@/components/use-delete-wall'
import { WallImage } from '@/components/wall-image'
import type { WallSummary } from '@/data/client/queries/walls'
import { formatWizardProgress } from '@/lib/format/wizard-progress'
import { t } from '@/lib/i18n'

export function DraftCard({ draft }: { draft: WallSummary }): ReactElement {
  const navigation = useStackNavigation()
  const deleteWall = useDeleteWall()
  const [isConfirming, setIsConfirming] = useState(false)
  const details = [formatWizardProgress(draft.wizardStep)]
  if (draft.holdCount > 0)
    details.push(t('common.holdCount', { count: draft.holdCount }))

  function discardDraft(): void {
    setIsConfirming(false)
    deleteWall(draft.id)
  }

  return (
    <>
      <Surface className="gap-3 p-3">
        <View className="flex-row items-center gap-3">
          <View className="size-16 overflow-hidden rounded-xl">
            <WallImage
              photo={draft}
              resolution="thumbnail"
              contentFit="cover"
            />
          </View>
          <View className="flex-1">
            <Text
              numberOfLines={2}
              className="text-lg font-semibold text-foreground"
            >
              {draft.name || t('walls.draft.untitled')}
            </Text>
            <Text className="text-sm text-muted">{details.join(' · ')}</Text>
          </View>
          <IconButton
            icon="delete"
            label={t('walls.draft.discard')}
            onPress={() => setIsConfirming(true)}
          />
        </View>
        <ActionButton
          label={t('walls.draft.continueSetup')}
          onPress={() =>
            navigation.navigate('WallWizard', { wallId: draft.id })
          }
        />
      </Surface>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('walls.draft.discardTitle')}
        message={t('walls.draft.discardMessage')}
        onCancel={() => setIsConfirming(false)}
      >
        <ActionButton
          variant="danger"
          label={t('common.discard')}
          onPress={discardDraft}
        />
      </ConfirmDialog>
    </>
  )
}
