import type { ReactElement } from 'react'

import { SegmentedControl } from '@/components/form/segmented-control'
import { Icon } from '@/components/icon'
import { MarkerIcon } from '@/components/marker-icon'
import { HOLD_ROLES, type ProblemHold } from '@/data/shared/problem'
import { t } from '@/lib/i18n'

import type { TapMode } from '../lib/hold-roles'

const CYCLE_OPTION = {
  value: 'cycle',
  label: t('editor.cycle'),
  icon: <Icon name="cycle" size={24} />
} as const

interface RoleBarProps {
  holds: ProblemHold[]
  tapMode: TapMode
  onChange: (tapMode: TapMode) => void
}

/** The legend, the count of each role, and the choice of what a tap does. */
export function RoleBar({
  holds,
  tapMode,
  onChange
}: RoleBarProps): ReactElement {
  const roleOptions = HOLD_ROLES.map(role => ({
    value: role,
    label: t('editor.roleCount', {
      role: t(`common.roles.${role}`),
      holdCount: holds.filter(hold => hold.role === role).length
    }),
    icon: <MarkerIcon kind={role} />
  }))
  return (
    <SegmentedControl<TapMode>
      accessibilityLabel={t('editor.tapAction')}
      options={[CYCLE_OPTION, ...roleOptions]}
      value={tapMode}
      onChange={onChange}
    />
  )
}
