import { ListGroup, Separator } from 'heroui-native'
import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode
} from 'react'
import { Text, View } from 'react-native'

import { useIsInsideSheet } from './form-sheet'

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      className="px-4 text-[13px] font-semibold tracking-wide text-muted uppercase"
    >
      {title}
    </Text>
  )
}

interface ListSectionProps {
  title?: string
  footer?: string
  /** Rows. A separator is drawn between each two. */
  children: ReactNode
}

export function ListSection({
  title,
  footer,
  children
}: ListSectionProps): ReactElement {
  const isInsideSheet = useIsInsideSheet()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View className="gap-2">
      {title ? <SectionTitle title={title} /> : null}
      <ListGroup
        variant={isInsideSheet ? 'secondary' : 'default'}
        className="overflow-hidden p-0"
      >
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator className="mx-4" />}
            {row}
          </Fragment>
        ))}
      </ListGroup>
      {footer ? (
        <Text className="px-4 text-sm text-muted">{footer}</Text>
      ) : null}
    </View>
  )
}
