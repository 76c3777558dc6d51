import { Menu } from 'heroui-native'
import type { ReactElement } from 'react'

import { Icon } from './icon'
import type { IconName } from './icon-symbols'
import { ProChip } from './pro/pro-chip'
import { useProGate } from './pro/pro-gate'
import { MAX_CONTROL_FONT_SCALE } from './text-scale'

const MENU_WIDTH_PT = 256

export interface MenuAction {
  label: string
  icon: IconName
  onSelect: () => void
  /** Shows the Pro chip to a free user, and opens the upsell before `onSelect`. */
  requiresPro?: boolean
  isChecked?: boolean
  isDestructive?: boolean
}

interface ActionMenuProps {
  actions: MenuAction[]
  align?: 'start' | 'end'
  /** The pressable element that opens the menu. It must forward its ref and props. */
  children: ReactElement
}

export function ActionMenu({
  actions,
  align = 'end',
  children
}: ActionMenuProps): ReactElement {
  const { requirePro } = useProGate()
  return (
    <Menu>
      <Menu.Trigger asChild>{children}</Menu.Trigger>
      <Menu.Portal>
        <Menu.Overlay />
        <Menu.Content
          presentation="popover"
          align={align}
          width={MENU_WIDTH_PT}
          className="border border-border"
        >
          {actions.map(action => (
            <Menu.Item
              key={action.label}
              variant={action.isDestructive ? 'danger' : 'default'}
              aria-checked={action.isChecked}
              className="min-h-11"
              onPress={() =>
                action.requiresPro
                  ? requirePro(action.onSelect)
                  : action.onSelect()
              }
            >
              <Icon
                name={action.icon}
                size={20}
                color={action.isDestructive ? 'danger' : 'muted'}
              />
              <Menu.ItemTitle maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                {action.label}
              </Menu.ItemTitle>
              {action.requiresPro && <ProChip />}
              {action.isChecked && (
                <Icon name="check" size={18} color="accent" />
              )}
            </Menu.Item>
          ))}
        </Menu.Content>
      </Menu.Portal>
    </Menu>
  )
}
