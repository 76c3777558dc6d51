import { useMappingHelper } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { AscentRow } from '@/components/ascents/ascent-row'
import { GradeBadge } from '@/components/grade-badge'
import { GroupHeading } from '@/components/group-heading'
import { ListSection } from '@/components/list-section'
import { useStackNavigation } from '@/components/navigation/routes'
import { useFormatters } from '@/components/use-formatters'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listLogbookEntries } from '@/data/client/queries/ascents'
import { summarizeDay } from '@/lib/ascents/day-summary'
import { formatDay } from '@/lib/format/day'
import { t } from '@/lib/i18n'

interface LogbookDayProps {
  date: string
  today: string
  isWallNameVisible: boolean
}

/** Reads its own ascents, so the logbook loads only the days on screen. */
export function LogbookDay({
  date,
  today,
  isWallNameVisible
}: LogbookDayProps): ReactElement {
  const navigation = useStackNavigation()
  const { formatGrade } = useFormatters()
  const { getMappingKey } = useMappingHelper()
  const entries = useDatabaseQuery(listLogbookEntries, date)
  const { sendCount, hardestGrade } = summarizeDay(entries)
  const details =
    hardestGrade === null
      ? [t('logbook.noSends')]
      : [
          t('ascents.sendCount', { count: sendCount }),
          t('logbook.hardestGrade', { grade: formatGrade(hardestGrade) })
        ]

  return (
    <View className="w-full max-w-2xl self-center px-4 py-3">
      <GroupHeading
        title={formatDay(date, today)}
        detail={details.join(' · ')}
      />
      <ListSection>
        {entries.map((entry, index) => (
          <AscentRow
            key={getMappingKey(entry.id, index)}
            ascent={entry}
            isFlash={entry.isFlash}
            title={entry.problemName}
            wallName={isWallNameVisible ? entry.wallName : undefined}
            maxLineCount={2}
            onPress={() =>
              navigation.navigate('ProblemDetail', {
                problemId: entry.problemId
              })
            }
          >
            <GradeBadge grade={entry.grade} />
          </AscentRow>
        ))}
      </ListSection>
    </View>
  )
}
