import { Spinner } from 'heroui-native'
import type { ReactElement } from 'react'

import { describeApiError } from '@/components/account/api-error-message'
import { useAccountQuery } from '@/components/account/use-account-query'
import { ACCOUNT_QUERY_KEY } from '@/components/account/use-session'
import { IconButton } from '@/components/icon-button'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { MAX_SHARE_COUNT } from '@/data/shared/share'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

import { ShareRow } from './share-row'

export function ShareList(): ReactElement {
  const { api } = useServices()
  const query = useAccountQuery(
    [...ACCOUNT_QUERY_KEY, 'shares'],
    api.listShares
  )
  const title = t('account.shares.title')

  if (query.isPending) {
    return (
      <ListSection title={title}>
        <ListRow prefix={<Spinner />} title={t('account.shares.loading')} />
      </ListSection>
    )
  }
  if (query.isError) {
    const message = describeApiError(query.error)
    return (
      <ListSection title={title}>
        <ListRow
          prefix={message.icon}
          title={message.title}
          description={message.hint}
        >
          <IconButton
            variant="tertiary"
            icon="regenerate"
            label={t('common.retry')}
            isDisabled={query.isFetching}
            onPress={query.refetch}
          />
        </ListRow>
      </ListSection>
    )
  }

  const shares = query.data
  if (shares.length === 0) {
    return (
      <ListSection title={title}>
        <ListRow
          prefix="share"
          title={t('account.shares.emptyTitle')}
          description={t('account.shares.emptyHint')}
        />
      </ListSection>
    )
  }
  const quota = { shareCount: shares.length, max: MAX_SHARE_COUNT }
  return (
    <ListSection title={title} footer={t('account.shares.footer', quota)}>
      {shares.map(share => (
        <ShareRow key={share.shareCode} share={share} />
      ))}
    </ListSection>
  )
}
