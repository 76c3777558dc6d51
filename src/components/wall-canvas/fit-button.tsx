import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  withTiming
} from 'react-native-reanimated'

import { FITTED_ZOOM, type Zoom } from '@/lib/geometry/viewport'
import { t } from '@/lib/i18n'

import { IconButton } from '../icon-button'

const FIT_DURATION_MS = 200

/** Appears while the wall is zoomed in, without a React render. */
export function FitButton({ zoom }: { zoom: SharedValue<Zoom> }): ReactElement {
  const visibilityStyle = useAnimatedStyle(() => ({
    display: zoom.get().scale > 1 ? 'flex' : 'none'
  }))

  return (
    <Animated.View style={[styles.position, visibilityStyle]}>
      <IconButton
        icon="fit"
        variant="tertiary"
        label={t('common.fitWall')}
        onPress={() =>
          zoom.set(
            withTiming({ ...FITTED_ZOOM }, { duration: FIT_DURATION_MS })
          )
        }
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  position: { position: 'absolute', right: 12, bottom: 12 }
})
