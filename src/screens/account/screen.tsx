import type { ReactElement } from 'react'

import { useSession } from '@/components/account/use-session'
import { ActionButton } from '@/components/action-button'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { ScrollScreen } from '@/components/scroll-screen'
import { StatusView } from '@/components/status-view'
import { t } from '@/lib/i18n'

import { AccountActions } from './components/account-actions'
import { ShareList } from './components/share-list'

export function AccountScreen({
  navigation
}: ScreenProps<'Account'>): ReactElement {
  const session = useSession()
  return (
    <>
      <ScreenHeader title={t('account.title')} helpTopic="sharing" />
      {session ? (
        <ScrollScreen>
          <ListSection>
            <ListRow
              prefix="account"
              title={session.email}
              description={t('account.signedIn')}
            />
          </ListSection>
          <ShareList />
          <AccountActions email={session.email} />
        </ScrollScreen>
      ) : (
        <StatusView
          illustration="account"
          title={t('account.signedOutTitle')}
          hint={t('account.signedOutHint')}
        >
          <ActionButton
            label={t('account.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </StatusView>
      )}
    </>
  )
}
