import type { LinkingOptions } from '@react-navigation/native'

import type { StackParams } from '@/components/navigation/routes'
import { IMPORT_PATH, LINK_PREFIX } from '@/lib/sharing/share-link'

/** spraysmith://import/CODE opens Import above the tabs. */
export const DEEP_LINKS: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: { ImportWall: `${IMPORT_PATH}/:code?` }
  }
}
