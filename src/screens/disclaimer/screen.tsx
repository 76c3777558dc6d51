import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { ScrollView, Text, View } from 'react-native'

import appIcon from '@/assets/icon.png'
import { ActionBar } from '@/components/action-bar'
import { ActionButton } from '@/components/action-button'
import { SafetyNotes } from '@/components/safety-notes'
import { t } from '@/lib/i18n'

interface DisclaimerScreenProps {
  onAcknowledge: () => void
}

export function DisclaimerScreen({
  onAcknowledge
}: DisclaimerScreenProps): ReactElement {
  return (
    <View className="flex-1 pt-safe">
      <ScrollView contentContainerClassName="w-full max-w-2xl grow justify-evenly gap-4 self-center p-4">
        <View className="items-center gap-1">
          <Image
            source={appIcon}
            alt=""
            style={{ width: 72, height: 72, borderRadius: 17 }}
          />
          <Text
            role="heading"
            className="mt-2 text-3xl font-bold text-foreground"
          >
            {t('common.appName')}
          </Text>
          <Text className="text-center text-base text-muted">
            {t('disclaimer.tagline')}
          </Text>
        </View>
        <SafetyNotes />
      </ScrollView>
      <ActionBar>
        <ActionButton
          label={t('disclaimer.acknowledge')}
          onPress={onAcknowledge}
        />
      </ActionBar>
    </View>
  )
}
