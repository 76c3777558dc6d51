import type { ReactElement } from 'react'

import type { HelpTopic } from '@/data/shared/help-topic'
import { t } from '@/lib/i18n'

import type { IconName } from './icon-symbols'
import { ListRow } from './list-row'
import { useStackNavigation } from './navigation/routes'

const TOPIC_ICONS: Record<HelpTopic, IconName> = {
  photographing: 'camera',
  supportedWalls: 'wall',
  ratingHolds: 'holds',
  problemRules: 'project',
  generating: 'generate',
  grades: 'grade',
  editing: 'edit',
  sorting: 'sort',
  logging: 'logbook',
  sharing: 'share',
  pro: 'pro',
  generationRules: 'rules',
  statistics: 'statistics',
  backup: 'backup',
  safety: 'safety',
  privacy: 'privacy'
}

export function HelpTopicRow({ topic }: { topic: HelpTopic }): ReactElement {
  const navigation = useStackNavigation()
  const { title } = t(`help.topics.${topic}`, { returnObjects: true })

  // push lets one topic open above another. The focus check ignores a double tap.
  function openTopic(): void {
    if (navigation.isFocused()) navigation.push('HelpTopic', { topic })
  }

  return (
    <ListRow prefix={TOPIC_ICONS[topic]} title={title} onPress={openTopic} />
  )
}
