import { Spinner } from 'heroui-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { useStackNavigation } from '@/components/navigation/routes'
import { Notice } from '@/components/notice'
import { useProGate } from '@/components/pro/pro-gate'
import { useProPurchase } from '@/components/pro/use-pro-purchase'
import { t } from '@/lib/i18n'

export function ProSection(): ReactElement {
  const navigation = useStackNavigation()
  const { isPro, requirePro } = useProGate()
  const { pendingOperation, failureMessage, runOperation } = useProPurchase()

  if (isPro) {
    return (
      <ListSection>
        <ListRow
          prefix="pro"
          title={t('pro.title')}
          description={t('settings.pro.unlocked')}
          onPress={() => navigation.navigate('HelpTopic', { topic: 'pro' })}
        />
      </ListSection>
    )
  }
  return (
    <View className="gap-2">
      <ListSection>
        <ListRow
          prefix="pro"
          title={t('pro.title')}
          description={t('settings.pro.offer')}
          onPress={requirePro}
        />
        <ListRow
          prefix="restore"
          title={t('pro.restore')}
          onPress={() => runOperation('restore')}
        >
          {pendingOperation && <Spinner size="sm" />}
        </ListRow>
      </ListSection>
      {failureMessage && <Notice severity="warning" {...failureMessage} />}
    </View>
  )
}
