import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { Icon } from '@/components/icon'
import type { IconName } from '@/components/icon-symbols'
import { MarkerIcon } from '@/components/marker-icon'
import { Notice } from '@/components/notice'
import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { useFormatters } from '@/components/use-formatters'
import { useDatabaseQuery } from '@/data/client/data-store-context'
import { listTags } from '@/data/client/queries/tags'
import type { FootRule } from '@/data/shared/gen-rule'
import { HOLD_ROLES, type Problem } from '@/data/shared/problem'
import type { WallLayout } from '@/lib/geometry/wall-layout'
import { groupHoldsByRole } from '@/lib/grading/holds-by-role'
import { getMoveCount } from '@/lib/grading/move-order'
import { t } from '@/lib/i18n'

/** A one-line legend. Screen readers read RulesLegend instead. */
function CompactLegend(): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
      {HOLD_ROLES.map(role => (
        <View key={role} className="flex-row items-center gap-1">
          <MarkerIcon kind={role} size={20} />
          <Text className="text-[13px] text-muted">
            {t(`common.roles.${role}`)}
          </Text>
        </View>
      ))}
    </View>
  )
}

interface AttributeChipProps {
  icon: IconName
  label: string
}

function AttributeChip({ icon, label }: AttributeChipProps): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-default px-2.5 py-1">
      <Icon name={icon} size={14} color="muted" />
      <Text className="shrink text-sm text-foreground">{label}</Text>
    </View>
  )
}

interface ProblemOverviewProps {
  problem: Problem
  layout: WallLayout
  footRule?: FootRule
  onEdit: () => void
}

export function ProblemOverview({
  problem,
  layout,
  footRule,
  onEdit
}: ProblemOverviewProps): ReactElement {
  const { formatGrade } = useFormatters()
  const tags = useDatabaseQuery(listTags).filter(tag =>
    problem.tagIds.includes(tag.id)
  )
  const moveCount = getMoveCount(groupHoldsByRole(layout, problem.holds))
  const hasMissingHold = problem.holds.some(
    ({ holdId }) => !layout.holdsById.has(holdId)
  )
  const details = [
    t('common.moveCount', { count: moveCount }),
    t(`problemList.sources.${problem.source}`)
  ]

  return (
    <View className="gap-2.5">
      <CompactLegend />
      <Text
        role="heading"
        className="-mb-1.5 px-1 text-lg leading-6 font-semibold text-foreground"
      >
        {problem.name}
      </Text>
      <View className="flex-row items-center gap-2.5 pl-1">
        <Text
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="text-2xl font-bold text-foreground"
        >
          {formatGrade(problem.grade)}
        </Text>
        <View className="flex-1">
          <Text className="text-sm font-semibold text-foreground">
            {t(
              problem.isGradeManual
                ? 'problemDetail.manualGrade'
                : 'problemDetail.estimatedGrade'
            )}
          </Text>
          <Text className="text-sm text-muted">{details.join(' · ')}</Text>
        </View>
        <ActionButton
          variant="secondary"
          label={t('common.edit')}
          className="min-h-11"
          onPress={onEdit}
        />
      </View>
      {hasMissingHold && (
        <Notice
          severity="warning"
          title={t('common.missingHold')}
          hint={t('problemDetail.missingHoldHint')}
        />
      )}
      {(footRule || tags.length > 0) && (
        <View className="flex-row flex-wrap gap-1.5">
          {footRule && (
            <AttributeChip
              icon="foot"
              label={t(`common.footRules.${footRule}`)}
            />
          )}
          {tags.map(tag => (
            <AttributeChip key={tag.id} icon="tag" label={tag.name} />
          ))}
        </View>
      )}
    </View>
  )
}
