import type { ReactElement } from 'react'

import { t } from '@/lib/i18n'

import { ListRow } from './list-row'
import { ListSection } from './list-section'

const NOTES = [
  { key: 'random', icon: 'dice' },
  { key: 'inspect', icon: 'inspect' },
  { key: 'risk', icon: 'safety' }
] as const

/** The safety disclaimer, as the first launch and Help show it. */
export function SafetyNotes(): ReactElement {
  return (
    <ListSection title={t('disclaimer.title')}>
      {NOTES.map(({ key, icon }) => (
        <ListRow
          key={key}
          prefix={icon}
          title={t(`disclaimer.${key}.title`)}
          description={t(`disclaimer.${key}.text`)}
        />
      ))}
    </ListSection>
  )
}
