import type { ReactElement } from 'react'

import { DeletedItemView } from '@/components/deleted-item-view'
import type { ScreenProps } from '@/components/navigation/routes'
import { ScreenHeader } from '@/components/navigation/screen-header'
import { useWall } from '@/data/client/use-wall'
import { t } from '@/lib/i18n'

import { GenerationForm } from './components/generation-form'

export function GenerateScreen({
  route
}: ScreenProps<'Generate'>): ReactElement {
  const wallData = useWall(route.params.wallId)
  if (!wallData) return <DeletedItemView />
  return (
    <>
      <ScreenHeader title={t('generate.title')} helpTopic="generating" />
      <GenerationForm wallData={wallData} />
    </>
  )
}
