import type { LinkingOptions } from '@react-navigation/native'

import type { StackParams } from '@/components/navigation/routes'

/** spraysmith://import/CODE opens Import above the tabs. */
export const DEEP_LINKS: LinkingOptions<StackParams> = {
  prefixes: ['spraysmith://'],
  config: { initialRouteName: 'Tabs', screens: { ImportWall: 'import/:code?' } }
}
