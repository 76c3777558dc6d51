import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { HelpTopicRow } from '@/components/help-topic-row'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { ScrollScreen } from '@/components/scroll-screen'
import { useFormatters } from '@/components/use-formatters'
import { MAX_HEIGHT_M, MIN_HEIGHT_M } from '@/data/shared/limits'
import { t } from '@/lib/i18n'

import { ILLUSTRATIONS, RELATED_TOPICS } from './lib/topic-layout'

export function HelpTopicScreen({
  route,
  navigation
}: ScreenProps<'HelpTopic'>): ReactElement {
  const { topic } = route.params
  const { formatLength } = useFormatters()
  const Illustration = ILLUSTRATIONS[topic]
  const { title, intro, tips } = t(`help.topics.${topic}`, {
    returnObjects: true,
    minHeight: formatLength(MIN_HEIGHT_M),
    maxHeight: formatLength(MAX_HEIGHT_M)
  })

  return (
    <>
      <ScreenHeader title={t('common.help')} />
      <ScrollScreen>
        <View className="gap-2 px-4">
          <Text role="heading" className="text-2xl font-bold text-foreground">
            {title}
          </Text>
          <Text className="text-base text-foreground">{intro}</Text>
        </View>
        {Illustration && <Illustration />}
        {tips.length > 0 && (
          <ListSection title={Illustration && t('help.tips')}>
            {tips.map(tip => (
              <ListRow
                key={tip.title}
                title={tip.title}
                description={tip.text}
              />
            ))}
          </ListSection>
        )}
        <ListSection title={t('help.related')}>
          {RELATED_TOPICS[topic].map(relatedTopic => (
            <HelpTopicRow key={relatedTopic} topic={relatedTopic} />
          ))}
          <ListRow
            prefix="list"
            title={t('help.allTopics')}
            onPress={() =>
              navigation.navigate('HelpIndex', undefined, { pop: true })
            }
          />
        </ListSection>
      </ScrollScreen>
    </>
  )
}
