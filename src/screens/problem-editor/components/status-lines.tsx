import { cn } from 'heroui-native'
import { type ReactElement } from 'react'
import { Text, useWindowDimensions, View } from 'react-native'

import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { useAnnouncement } from '@/components/use-announcement'
import { type Formatters, useFormatters } from '@/components/use-formatters'
import { MAX_NAME_LENGTH } from '@/data/shared/limits'
import { t } from '@/lib/i18n'

import type { EditorError } from '../lib/editor-document'
import type { TapMode } from '../lib/hold-roles'
import type { Editor, EditorProps } from '../lib/use-editor'

const TWO_LINE_HEIGHT_PT = 36

function describeMeasurements(
  { measurements }: Editor,
  { formatGrade, formatLength }: Formatters
): string {
  const { estimatedGrade, moveCount, maxMoveDistanceM } = measurements
  if (estimatedGrade === null) return t('editor.noEstimate')
  return [
    t('editor.estimate', { grade: formatGrade(estimatedGrade) }),
    t('common.moveCount', { count: moveCount }),
    t('editor.longestMove', { distance: formatLength(maxMoveDistanceM) })
  ].join(' · ')
}

function findWarning(
  editor: Editor,
  { formatLength }: Formatters
): string | null {
  if (editor.missingHolds.length > 0) return t('editor.missingHold')
  if (editor.movesBeyondReach.length === 0) return null
  const distanceM = Math.max(
    ...editor.movesBeyondReach.map(move => move.distanceM)
  )
  return t('editor.beyondReach', {
    distance: formatLength(distanceM),
    reach: formatLength(editor.reachLimitM)
  })
}

function getHint({ replacements }: Editor, tapMode: TapMode): string {
  const count = replacements.length
  return count > 0
    ? t('editor.replaced', { count })
    : t(`editor.tapHints.${tapMode}`)
}

interface StatusTextProps {
  text: string
  className: string
  lineCount?: number
}

function StatusText({
  text,
  className,
  lineCount = 1
}: StatusTextProps): ReactElement {
  return (
    <Text
      adjustsFontSizeToFit
      numberOfLines={lineCount}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      className={cn('text-[13px]', className)}
    >
      {text}
    </Text>
  )
}

interface StatusLinesProps extends EditorProps {
  errors: EditorError[]
  tapMode: TapMode
}

/** Has a fixed height, so that a message never moves the canvas under a finger. */
export function StatusLines({
  editor,
  errors,
  tapMode
}: StatusLinesProps): ReactElement {
  const formatters = useFormatters()
  const { fontScale } = useWindowDimensions()
  const height =
    TWO_LINE_HEIGHT_PT * Math.min(fontScale, MAX_CONTROL_FONT_SCALE)
  const warning = findWarning(editor, formatters)
  const errorText = errors
    .map(error =>
      t(`editor.errors.${error}`, { maxNameLength: MAX_NAME_LENGTH })
    )
    .join(' ')

  useAnnouncement(errorText)

  if (errorText) {
    return (
      <View
        role="alert"
        className="justify-center rounded-xl bg-danger-soft px-3"
        style={{ height }}
      >
        <StatusText
          text={errorText}
          lineCount={2}
          className="font-semibold text-danger-soft-foreground"
        />
      </View>
    )
  }
  return (
    <View className="justify-evenly px-1" style={{ height }}>
      <StatusText
        text={describeMeasurements(editor, formatters)}
        className="font-medium text-foreground"
      />
      <StatusText
        text={warning ?? getHint(editor, tapMode)}
        className={warning ? 'font-medium text-warning' : 'text-muted'}
      />
    </View>
  )
}
