import Constants from 'expo-constants'
import type { ReactElement } from 'react'
import { Text } from 'react-native'

import { useSession } from '@/components/account/use-session'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { useStackNavigation } from '@/components/navigation/routes'
import { ScrollScreen } from '@/components/scroll-screen'
import {
  gradeScaleSetting,
  unitsSetting
} from '@/data/client/settings/app-settings'
import { GRADE_SCALES, UNITS } from '@/data/shared/preferences'
import { t } from '@/lib/i18n'

import { ArmSpanRow } from './components/arm-span-row'
import { ChoiceRow } from './components/choice-row'
import { ProSection } from './components/pro-section'

export function SettingsScreen(): ReactElement {
  const navigation = useStackNavigation()
  const session = useSession()
  return (
    <ScrollScreen>
      <ProSection />
      <ListSection
        title={t('settings.climbing')}
        footer={t('settings.armSpanHint')}
      >
        <ChoiceRow
          label={t('settings.gradeScale')}
          setting={gradeScaleSetting}
          options={GRADE_SCALES.map(value => ({
            value,
            label: t(`settings.gradeScaleNames.${value}`)
          }))}
        />
        <ChoiceRow
          label={t('settings.units')}
          setting={unitsSetting}
          options={UNITS.map(value => ({
            value,
            label: t(`settings.unitNames.${value}`)
          }))}
        />
        <ArmSpanRow />
      </ListSection>
      <ListSection title={t('settings.data')}>
        <ListRow
          prefix="backup"
          title={t('backup.title')}
          description={t('settings.backupHint')}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          prefix="account"
          title={t(session ? 'settings.account' : 'settings.signIn')}
          description={session?.email ?? t('settings.signInHint')}
          onPress={() => navigation.navigate(session ? 'Account' : 'SignIn')}
        />
      </ListSection>
      <ListSection title={t('settings.about')}>
        <ListRow
          prefix="help"
          title={t('common.help')}
          onPress={() => navigation.navigate('HelpIndex')}
        />
        <ListRow
          prefix="safety"
          title={t('disclaimer.title')}
          onPress={() => navigation.navigate('HelpTopic', { topic: 'safety' })}
        />
        <ListRow
          prefix="privacy"
          title={t('settings.privacy')}
          onPress={() => navigation.navigate('HelpTopic', { topic: 'privacy' })}
        />
        <ListRow prefix="info" title={t('settings.version')}>
          <Text className="text-base text-muted">
            {Constants.expoConfig?.version}
          </Text>
        </ListRow>
      </ListSection>
    </ScrollScreen>
  )
}
