import { Button } from 'heroui-native'
import { type ReactNode, useLayoutEffect } from 'react'
import { View } from 'react-native'

import type { HelpTopic } from '@/data/shared/help-topic'
import { t } from '@/lib/i18n'

import { useStackNavigation } from './routes'
import { ActionMenu, type MenuAction } from '../action-menu'
import { Icon } from '../icon'
import { IconButton } from '../icon-button'

interface ScreenHeaderProps {
  title: string
  /** Opened by the "?" button. */
  helpTopic?: HelpTopic
  /** Secondary actions, with destructive ones last. */
  menuActions?: MenuAction[]
  /** Icon buttons, shown before the "?" button. */
  children?: ReactNode
}

/** Sets the title and buttons of the navigator's header. */
export function ScreenHeader({
  title,
  helpTopic,
  menuActions,
  children
}: ScreenHeaderProps): null {
  const navigation = useStackNavigation()

  useLayoutEffect(() => {
    const buttons = (
      <View className="flex-row items-center">
        {children}
        {helpTopic && (
          <IconButton
            icon="help"
            label={t('common.help')}
            onPress={() =>
              navigation.navigate('HelpTopic', { topic: helpTopic })
            }
          />
        )}
        {menuActions && (
          <ActionMenu actions={menuActions}>
            <Button
              isIconOnly
              variant="ghost"
              aria-label={t('common.moreActions')}
              className="size-11"
            >
              <Icon name="more" />
            </Button>
          </ActionMenu>
        )}
      </View>
    )
    const hasButtons = Boolean(children || helpTopic || menuActions)
    navigation.setOptions({
      title,
      headerRight: hasButtons ? () => buttons : undefined
    })
  }, [navigation, title, helpTopic, menuActions, children])

  return null
}
