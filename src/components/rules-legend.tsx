import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { FootRule } from '@/data/shared/gen-rule'
import { HOLD_ROLES } from '@/data/shared/problem'
import { t } from '@/lib/i18n'

import { Icon } from './icon'
import { ListRow } from './list-row'
import { ListSection } from './list-section'
import { MarkerIcon } from './marker-icon'

const MARKER_SIZE_PT = 32

interface RulesLegendProps {
  footRule?: FootRule | null
}

/** Explains the four markers. A foot rule comes first, because it overrides them. */
export function RulesLegend({ footRule }: RulesLegendProps): ReactElement {
  return (
    <ListSection title={t('problemDetail.rules')}>
      {footRule && (
        <ListRow
          prefix={
            <View className="items-center" style={{ width: MARKER_SIZE_PT }}>
              <Icon name="foot" color="accent" />
            </View>
          }
          title={t(`common.footRules.${footRule}`)}
          description={t(`common.footRuleHints.${footRule}`)}
        />
      )}
      {HOLD_ROLES.map(role => (
        <ListRow
          key={role}
          prefix={<MarkerIcon kind={role} size={MARKER_SIZE_PT} />}
          title={t(`common.roles.${role}`)}
          description={t(`problemDetail.roleRules.${role}`)}
        />
      ))}
    </ListSection>
  )
}
