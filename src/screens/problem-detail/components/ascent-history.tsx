import { type ReactElement, useState } from 'react'

import { AscentRow } from '@/components/ascents/ascent-row'
import { Icon } from '@/components/icon'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { useToday } from '@/components/use-today'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listAscents } from '@/data/client/queries/ascents'
import type { Ascent } from '@/data/shared/ascent'
import { findFlashIds } from '@/lib/ascents/flash'
import { formatDay } from '@/lib/format/day'
import { t } from '@/lib/i18n'

/** Keeps the rules legend close below a long history. */
const INITIAL_ROW_COUNT = 5
const PAGE_ROW_COUNT = 25

interface AscentHistoryProps {
  problemId: string
  onEdit: (ascent: Ascent) => void
}

export function AscentHistory({
  problemId,
  onEdit
}: AscentHistoryProps): ReactElement {
  const ascents = useDatabaseQuery(listAscents, problemId)
  const today = useToday()
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)
  const flashIds = findFlashIds(ascents)

  return (
    <ListSection title={t('problemDetail.history')}>
      {ascents.length === 0 && (
        <ListRow
          title={t('problemDetail.noAscents')}
          description={t('problemDetail.noAscentsHint')}
        />
      )}
      {ascents.slice(0, rowCount).map(ascent => (
        <AscentRow
          key={ascent.id}
          ascent={ascent}
          isFlash={flashIds.has(ascent.id)}
          title={formatDay(ascent.date, today)}
          onPress={() => onEdit(ascent)}
        >
          <Icon name="chevronRight" size={16} color="muted" />
        </AscentRow>
      ))}
      {ascents.length > rowCount && (
        <ListRow
          title={t('problemDetail.showOlder')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListSection>
  )
}
