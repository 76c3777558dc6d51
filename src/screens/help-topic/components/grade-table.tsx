import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { ListSection } from '@/components/list-section'
import { MAX_GRADE } from '@/data/shared/limits'
import { formatGrade } from '@/lib/format/grade'
import { t } from '@/lib/i18n'

const GRADES = Array.from({ length: MAX_GRADE + 1 }, (_, grade) => grade)

export function GradeTable(): ReactElement {
  return (
    <ListSection title={t('help.gradeScales')}>
      <View className="flex-row flex-wrap gap-y-4 px-2 py-4">
        {GRADES.map(grade => (
          <View
            key={grade}
            accessible
            className="min-w-[20%] items-center px-1"
          >
            <Text className="text-base font-semibold text-foreground">
              {formatGrade(grade, 'v')}
            </Text>
            <Text className="text-sm text-muted">
              {formatGrade(grade, 'font')}
            </Text>
          </View>
        ))}
      </View>
    </ListSection>
  )
}
