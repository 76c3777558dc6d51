import type { ReactElement } from 'react'

import { scaleHold } from '@/lib/hold-editor/hold-geometry'
import { t } from '@/lib/i18n'

import type { HoldEditorModel } from './use-hold-editor'
import { IconButton } from '../icon-button'

const RESIZE_STEP = 1.15

/** Renders nothing without a selected hold. */
export function SelectionButtons({
  editor
}: {
  editor: HoldEditorModel
}): ReactElement | null {
  const { selectedHold: hold, dispatch } = editor
  if (!hold) return null

  const resizeHold = (scale: number): void =>
    dispatch({ type: 'reshapeHold', hold: scaleHold(hold, scale) })

  return (
    <>
      <IconButton
        icon="remove"
        variant="tertiary"
        label={t('holdEditor.smaller')}
        onPress={() => resizeHold(1 / RESIZE_STEP)}
      />
      <IconButton
        icon="add"
        variant="tertiary"
        label={t('holdEditor.larger')}
        onPress={() => resizeHold(RESIZE_STEP)}
      />
      <IconButton
        icon="delete"
        variant="danger-soft"
        label={t('holdEditor.deleteHold')}
        onPress={() => dispatch({ type: 'deleteHold', holdId: hold.id })}
      />
    </>
  )
}
