import type { ReactElement } from 'react'

import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { useCloseScreen } from '@/components/navigation/use-close-screen'
import { useDisabledSwipeBack } from '@/components/navigation/use-disabled-swipe-back'
import { useWall } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'

import { RulesEditor } from './components/rules-editor'

export function GenerationRulesScreen({
  route
}: ScreenProps<'GenerationRules'>): ReactElement {
  const closeScreen = useCloseScreen()
  useDisabledSwipeBack()
  const wallData = useWall(route.params.wallId)
  if (!wallData) return <DeletedItemView />
  return (
    <>
      <ScreenHeader title={t('rules.title')} helpTopic="generationRules" />
      <RulesEditor wallData={wallData} onDone={closeScreen} />
    </>
  )
}
