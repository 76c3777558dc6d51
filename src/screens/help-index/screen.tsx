import type { ReactElement } from 'react'

import { HelpTopicRow } from '@/components/help-topic-row'
import { ListSection } from '@/components/list-section'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { ScrollScreen } from '@/components/scroll-screen'
import { HELP_GROUPS } from '@/data/shared/help-topic'
import { t } from '@/lib/i18n'

export function HelpIndexScreen(): ReactElement {
  return (
    <>
      <ScreenHeader title={t('common.help')} />
      <ScrollScreen>
        {HELP_GROUPS.map(({ name, topics }) => (
          <ListSection key={name} title={t(`help.groups.${name}`)}>
            {topics.map(topic => (
              <HelpTopicRow key={topic} topic={topic} />
            ))}
          </ListSection>
        ))}
      </ScrollScreen>
    </>
  )
}
