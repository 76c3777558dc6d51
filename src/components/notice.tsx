import { cn, type ThemeColor } from 'heroui-native'
import { type ReactElement, type ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from './icon'
import type { IconName } from './icon-symbols'
import { MAX_CONTROL_FONT_SCALE } from './text-scale'
import { useAnnouncement } from './use-announcement'

const SEVERITY_STYLES = {
  info: { icon: 'info', color: 'muted', className: 'bg-default' },
  warning: { icon: 'warning', color: 'warning', className: 'bg-warning-soft' },
  error: { icon: 'error', color: 'danger', className: 'bg-danger-soft' }
} as const satisfies Record<
  string,
  { icon: IconName; color: ThemeColor; className: string }
>

interface NoticeProps {
  severity: keyof typeof SEVERITY_STYLES
  title: string
  hint?: string
  icon?: IconName
  /** Shown at the end of the row. */
  children?: ReactNode
}

/** An inline message, which screen readers announce when it appears. */
export function Notice({
  severity,
  title,
  hint,
  icon,
  children
}: NoticeProps): ReactElement {
  const style = SEVERITY_STYLES[severity]

  useAnnouncement(title)

  return (
    <View
      role="alert"
      className={cn(
        'flex-row items-center gap-3 rounded-2xl px-3.5 py-2.5',
        style.className
      )}
    >
      <Icon name={icon ?? style.icon} size={20} color={style.color} />
      <View className="flex-1">
        <Text
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-sm font-semibold text-foreground"
        >
          {title}
        </Text>
        {hint ? (
          <Text
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="text-sm text-foreground"
          >
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  )
}
