import { Fragment, type ReactElement, type ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/icon'
import { ListSection } from '@/components/list-section'
import { MarkerIcon } from '@/components/marker-icon'
import { HOLD_ROLES } from '@/data/shared/problem'
import { t } from '@/lib/i18n'

interface CycleStepProps {
  label: string
  /** The marker around the hold. */
  children?: ReactNode
}

function CycleStep({ label, children }: CycleStepProps): ReactElement {
  return (
    <View className="items-center gap-1">
      <View className="size-10 items-center justify-center">
        <View className="absolute size-3 rounded-full bg-muted" />
        {children}
      </View>
      <Text className="text-sm text-foreground">{label}</Text>
    </View>
  )
}

export function TapCycle(): ReactElement {
  return (
    <ListSection title={t('help.tapCycle.title')}>
      <View accessible className="flex-row flex-wrap justify-evenly px-2 py-4">
        {HOLD_ROLES.map(role => (
          <Fragment key={role}>
            <CycleStep label={t(`common.roles.${role}`)}>
              <MarkerIcon kind={role} size={40} />
            </CycleStep>
            <View className="h-10 justify-center">
              <Icon name="chevronRight" size={14} color="muted" />
            </View>
          </Fragment>
        ))}
        <CycleStep label={t('help.tapCycle.off')} />
      </View>
    </ListSection>
  )
}
