import type { ReactElement } from 'react'

import { ActionButton } from '@/components/action-button'
import { ExampleProblem } from '@/components/illustrations/example-problem'
import { useStackNavigation } from '@/components/navigation/routes'
import { StatusView } from '@/components/status-view'
import { t } from '@/lib/i18n'

import type { ExampleWallAction } from '../lib/use-example-wall'

export function NoWallsView({
  exampleWall
}: {
  exampleWall: ExampleWallAction
}): ReactElement {
  const navigation = useStackNavigation()
  return (
    <StatusView
      illustration={<ExampleProblem />}
      title={t('walls.emptyTitle')}
      hint={t('walls.emptyHint')}
    >
      <ActionButton
        icon="add"
        label={t('walls.addWall')}
        onPress={() => navigation.navigate('WallWizard', {})}
      />
      <ActionButton
        variant="secondary"
        icon="import"
        label={t('walls.importWall')}
        onPress={() => navigation.navigate('ImportWall')}
      />
      <ActionButton
        variant="ghost"
        label={t('walls.tryExample')}
        isPending={exampleWall.isPending}
        onPress={exampleWall.openExampleWall}
      />
    </StatusView>
  )
}
