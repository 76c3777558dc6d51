import { cn } from 'heroui-native'
import { type ReactElement, type ReactNode } from 'react'
import { Text, useWindowDimensions, View } from 'react-native'

import { clampToRange } from '@/lib/geometry/clamp'

import { MAX_CONTROL_FONT_SCALE } from '../text-scale'
import { useAnnouncement } from '../use-announcement'

/** One line of title and two lines of hint. */
const CAPTION_HEIGHT_PT = 52

const SEVERITY_CLASSES = { warning: 'text-warning', error: 'text-danger' }

export interface Caption {
  title: string
  hint: string
  severity?: keyof typeof SEVERITY_CLASSES
}

/** A row under a wall canvas. Its height is fixed, so the wall never moves when its content changes. */
export function CaptionRow({
  children
}: {
  children: ReactNode
}): ReactElement {
  const { fontScale } = useWindowDimensions()
  const height =
    CAPTION_HEIGHT_PT * clampToRange(fontScale, 1, MAX_CONTROL_FONT_SCALE)
  return (
    <View className="flex-row items-center gap-1.5" style={{ height }}>
      {children}
    </View>
  )
}

interface CanvasCaptionProps extends Caption {
  /** Shown at the end of the row. */
  children?: ReactNode
}

export function CanvasCaption({
  title,
  hint,
  severity,
  children
}: CanvasCaptionProps): ReactElement {
  const severityClass = severity && SEVERITY_CLASSES[severity]
  const errorTitle = severity === 'error' ? title : null

  useAnnouncement(errorTitle)

  return (
    <CaptionRow>
      <View role={errorTitle ? 'alert' : undefined} className="flex-1 pl-1">
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className={cn(
            'text-[15px] leading-5 font-semibold text-foreground',
            errorTitle && severityClass
          )}
        >
          {title}
        </Text>
        <Text
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className={cn('text-[13px] leading-4 text-muted', severityClass)}
        >
          {hint}
        </Text>
      </View>
      {children}
    </CaptionRow>
  )
}
