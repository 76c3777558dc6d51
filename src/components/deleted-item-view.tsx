import type { ReactElement } from 'react'

import { t } from '@/lib/i18n'

import { ActionButton } from './action-button'
import { ScreenHeader } from './navigation/screen-header'
import { useCloseScreen } from './navigation/use-close-screen'
import { StatusView } from './status-view'

/** Replaces a screen whose wall or problem was deleted while it was open. */
export function DeletedItemView(): ReactElement {
  const closeScreen = useCloseScreen()
  return (
    <>
      {/* Removes the deleted item's title and menu. */}
      <ScreenHeader title="" />
      <StatusView
        illustration="delete"
        title={t('common.deletedItem.title')}
        hint={t('common.deletedItem.hint')}
      >
        <ActionButton label={t('common.back')} onPress={closeScreen} />
      </StatusView>
    </>
  )
}
