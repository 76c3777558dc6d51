import type { ReactElement } from 'react'
import { View } from 'react-native'

import { HOLD_TYPES } from '@/data/shared/wall'
import { DIFFICULTIES, getRatingText } from '@/lib/format/rating'
import type { HoldTool } from '@/lib/hold-editor/hold-editor-reducer'
import { t } from '@/lib/i18n'

import type { HoldEditorModel } from './use-hold-editor'
import { SegmentedControl } from '../form/segmented-control'
import { Icon } from '../icon'
import { IconButton } from '../icon-button'
import { RatingBadge } from '../rating-legend'

/** The same for every segment, so that the controls keep their height. */
const ICON_SIZE_PT = 20

const TOOL_ICONS = {
  mark: 'cycle',
  rate: 'grade',
  type: 'foot',
  erase: 'clear'
} as const
const HOLD_TYPE_ICONS = { any: 'armSpan', foot: 'foot' } as const

interface EditorProps {
  editor: HoldEditorModel
}

function RatingPicker({
  editor: { state, selectedHold, dispatch }
}: EditorProps): ReactElement {
  const options = DIFFICULTIES.map(difficulty => {
    const { name } = getRatingText(difficulty)
    return {
      value: difficulty,
      label: name,
      icon: <RatingBadge difficulty={difficulty} size={ICON_SIZE_PT} />,
      accessibilityLabel: t('holdEditor.ratingLabel', { difficulty, name })
    }
  })
  return (
    <SegmentedControl
      accessibilityLabel={t('holdEditor.rating')}
      options={options}
      value={selectedHold?.difficulty ?? state.difficulty}
      onChange={difficulty =>
        dispatch({ type: 'selectDifficulty', difficulty })
      }
    />
  )
}

function HoldTypePicker({
  editor: { state, dispatch }
}: EditorProps): ReactElement {
  return (
    <SegmentedControl
      accessibilityLabel={t('holdEditor.type')}
      options={HOLD_TYPES.map(holdType => ({
        value: holdType,
        label: t(`holdEditor.types.${holdType}`),
        icon: <Icon name={HOLD_TYPE_ICONS[holdType]} size={ICON_SIZE_PT} />
      }))}
      value={state.holdType}
      onChange={holdType => dispatch({ type: 'selectHoldType', holdType })}
    />
  )
}

interface ToolControlsProps extends EditorProps {
  tools: readonly HoldTool[]
}

/** The selected tool's value, the tool picker, undo and redo. */
export function ToolControls({
  editor,
  tools
}: ToolControlsProps): ReactElement {
  const { state, dispatch } = editor
  return (
    <>
      {state.tool === 'type' ? (
        <HoldTypePicker editor={editor} />
      ) : (
        <RatingPicker editor={editor} />
      )}
      <View className="flex-row items-center">
        <View className="flex-1 pr-1">
          <SegmentedControl
            accessibilityLabel={t('holdEditor.tool')}
            options={tools.map(tool => ({
              value: tool,
              label: t(`holdEditor.tools.${tool}`),
              icon: (
                <Icon
                  name={TOOL_ICONS[tool]}
                  size={ICON_SIZE_PT}
                  color={tool === state.tool ? 'accent' : 'muted'}
                />
              )
            }))}
            value={state.tool}
            onChange={tool => dispatch({ type: 'selectTool', tool })}
          />
        </View>
        <IconButton
          icon="undo"
          label={t('common.undo')}
          isDisabled={state.history.past.length === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
        <IconButton
          icon="redo"
          label={t('common.redo')}
          isDisabled={state.history.future.length === 0}
          onPress={() => dispatch({ type: 'redo' })}
        />
      </View>
    </>
  )
}
