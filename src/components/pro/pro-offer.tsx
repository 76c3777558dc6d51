import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

import { useProPurchase } from './use-pro-purchase'
import { ActionButton } from '../action-button'
import { ListRow } from '../list-row'
import { ListSection } from '../list-section'
import { Notice } from '../notice'

const FEATURES = [
  { key: 'generation', icon: 'path' },
  { key: 'statistics', icon: 'statistics' },
  { key: 'wallEditor', icon: 'holds' },
  { key: 'tags', icon: 'tag' }
] as const

/** The content of the upsell sheet. */
export function ProOffer(): ReactElement {
  const { entitlements } = useServices()
  const { pendingOperation, failureMessage, runOperation } = useProPurchase()
  const { data: price } = useQuery({
    queryKey: ['proPrice'],
    queryFn: () => entitlements.getProPrice()
  })

  return (
    <>
      <ListSection footer={t('pro.subtitle')}>
        {FEATURES.map(({ key, icon }) => (
          <ListRow
            key={key}
            prefix={icon}
            title={t(`pro.features.${key}.title`)}
            description={t(`pro.features.${key}.text`)}
          />
        ))}
      </ListSection>
      <View className="gap-2.5">
        {failureMessage && <Notice severity="warning" {...failureMessage} />}
        <ActionButton
          label={price ? t('pro.buyFor', { price }) : t('pro.buy')}
          isPending={pendingOperation === 'purchasePro'}
          onPress={() => runOperation('purchasePro')}
        />
        <ActionButton
          variant="ghost"
          label={t('pro.restore')}
          isPending={pendingOperation === 'restore'}
          onPress={() => runOperation('restore')}
        />
      </View>
    </>
  )
}
