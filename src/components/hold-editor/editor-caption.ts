import type { WallGeometry } from '@/data/shared/wall'
import { getRatingText } from '@/lib/format/rating'
import { getHoldHint } from '@/lib/hold-editor/hold-hint'
import { t } from '@/lib/i18n'

import type { HoldEditorModel } from './use-hold-editor'
import type { Caption } from '../wall-canvas/canvas-caption'

function getMarkInstruction({ holds, selectedHold }: HoldEditorModel): string {
  if (selectedHold) return t('holdEditor.instructions.selected')
  return t(`holdEditor.instructions.${holds.length === 0 ? 'empty' : 'mark'}`)
}

/** Explains the selected tool. The mark tool shows a hint about the wall instead, if there is one. */
export function getEditorCaption(
  editor: HoldEditorModel,
  wall: WallGeometry
): Caption {
  const { tool, difficulty } = editor.state
  if (tool === 'rate') {
    return {
      title: getRatingText(difficulty).description,
      hint: t('holdEditor.instructions.rate')
    }
  }

  const title = t('common.holdCount', { count: editor.holds.length })
  if (tool !== 'mark')
    return { title, hint: t(`holdEditor.instructions.${tool}`) }

  const holdHint = getHoldHint(wall, editor.holds)
  return holdHint
    ? { title, hint: t(`holdEditor.hints.${holdHint}`), severity: 'warning' }
    : { title, hint: getMarkInstruction(editor) }
}
