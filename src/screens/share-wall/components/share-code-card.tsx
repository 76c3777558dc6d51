import { Surface } from 'heroui-native'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { useShareCodeActions } from '@/components/account/use-share-code-actions'
import { ActionButton } from '@/components/action-button'
import { SectionTitle } from '@/components/list-section'
import { formatShareCode } from '@/data/shared/share'
import { t } from '@/lib/i18n'

interface ShareCodeCardProps {
  shareCode: string
  wallName: string
}

export function ShareCodeCard({
  shareCode,
  wallName
}: ShareCodeCardProps): ReactElement {
  const { copyCode, sendCode } = useShareCodeActions(shareCode, wallName)
  return (
    <Surface className="gap-4 p-4 pt-5">
      <View className="items-center gap-1.5">
        <SectionTitle title={t('sharing.code.label')} />
        <Text
          // Screen readers spell out separated characters.
          aria-label={[...shareCode].join(' ')}
          adjustsFontSizeToFit
          numberOfLines={1}
          className="text-[32px] font-bold tracking-wider text-foreground"
        >
          {formatShareCode(shareCode)}
        </Text>
        <Text className="text-center text-sm text-muted">
          {t('sharing.share.codeHint')}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <ActionButton
          variant="secondary"
          className="flex-1"
          icon="copy"
          label={t('sharing.code.copy')}
          onPress={copyCode}
        />
        <ActionButton
          className="flex-1"
          icon="share"
          label={t('sharing.code.send')}
          onPress={sendCode}
        />
      </View>
    </Surface>
  )
}
