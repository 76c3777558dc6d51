import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { ListRow } from '@/components/list-row'
import { MarkerIcon } from '@/components/marker-icon'
import { useFormatters } from '@/components/use-formatters'
import type { SurfaceHold } from '@/lib/geometry/wall-layout'
import { t } from '@/lib/i18n'

import type { HoldPickerProps } from './editor-canvas'
import { findHoldRole } from '../lib/hold-roles'

/** Replaces the canvas for screen reader users: every hold, from the bottom up. */
export function HoldList({ editor, onTapHold }: HoldPickerProps): ReactElement {
  const { formatLength } = useFormatters()

  function renderHold({ item: hold }: { item: SurfaceHold }): ReactElement {
    const role = findHoldRole(editor.values.holds, hold.id)
    return (
      <ListRow
        title={t('editor.holdPosition', {
          height: formatLength(hold.positionM.y),
          offset: formatLength(hold.positionM.x)
        })}
        description={t('editor.holdRating', { difficulty: hold.difficulty })}
        onPress={() => onTapHold(hold.id)}
      >
        {role && (
          <View className="items-center">
            <MarkerIcon kind={role} />
            <Text className="text-xs font-semibold text-foreground">
              {t(`common.roles.${role}`)}
            </Text>
          </View>
        )}
      </ListRow>
    )
  }

  return (
    <View className="w-full max-w-2xl flex-1 self-center">
      <FlashList
        data={editor.wallData.layout.holds}
        keyExtractor={hold => hold.id}
        renderItem={renderHold}
      />
    </View>
  )
}
