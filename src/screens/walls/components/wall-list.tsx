import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { useStackNavigation } from '@/components/navigation/routes'
import { ScrollScreen } from '@/components/scroll-screen'
import type { WallSummary } from '@/data/client/queries/walls'
import { t } from '@/lib/i18n'

import { DraftCard } from './draft-card'
import { WallCard } from './wall-card'

/** Drafts first, then finished walls, in two columns on a tablet. */
export function WallList({ walls }: { walls: WallSummary[] }): ReactElement {
  const navigation = useStackNavigation()
  const drafts = walls.filter(wall => wall.status === 'draft')
  const readyWalls = walls.filter(wall => wall.status === 'ready')
  return (
    <>
      <ScrollScreen>
        <View className="-m-2 flex-row flex-wrap">
          {drafts.map(draft => (
            <View key={draft.id} className="w-full p-2">
              <DraftCard draft={draft} />
            </View>
          ))}
          {readyWalls.map(wall => (
            <View key={wall.id} className="w-full p-2 sm:w-1/2">
              <WallCard
                wall={wall}
                onPress={() =>
                  navigation.navigate('WallHome', { wallId: wall.id })
                }
              />
            </View>
          ))}
        </View>
      </ScrollScreen>
      {/* Not an ActionBar, because the tab bar already covers the bottom inset. */}
      <View className="w-full max-w-2xl self-center px-4 py-2">
        <ActionButton
          variant="secondary"
          icon="add"
          label={t('walls.newWall')}
          onPress={() => navigation.navigate('WallWizard', {})}
        />
      </View>
    </>
  )
}
