import type { ReactElement } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/action-button'
import { FieldHeading } from '@/components/form/field-heading'
import { GradeSlider } from '@/components/form/grade-slider'
import { FootRulePicker } from '@/components/generation/foot-rule-picker'
import { RuleChips } from '@/components/generation/rule-chips'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { ProChip } from '@/components/pro/pro-chip'
import { useProGate } from '@/components/pro/pro-gate'
import { TagPicker } from '@/components/tags/tag-picker'
import { useFormatters } from '@/components/use-formatters'
import { t } from '@/lib/i18n'
import { removeRules } from '@/lib/problem/rules'

import type { EditorProps } from '../lib/use-editor'

function GradeField({ editor }: EditorProps): ReactElement {
  const { values, measurements, dispatch } = editor
  const { formatGrade } = useFormatters()
  const estimate = formatGrade(measurements.estimatedGrade ?? values.grade)
  return (
    <View className="gap-2">
      <GradeSlider
        grade={values.grade}
        caption={t(
          values.isGradeManual
            ? 'editor.details.setByUser'
            : 'editor.details.followsEstimate'
        )}
        onChange={grade => dispatch({ type: 'setGrade', grade })}
      />
      <ActionButton
        variant="secondary"
        label={t('editor.details.useEstimate', { grade: estimate })}
        isDisabled={!values.isGradeManual}
        onPress={() => dispatch({ type: 'resetGrade' })}
      />
      <Text className="px-1 text-sm text-muted">
        {t('editor.details.learningHint')}
      </Text>
    </View>
  )
}

function ProFields({
  editor: { values, dispatch }
}: EditorProps): ReactElement {
  const generationRules = removeRules(values.rules, 'footRule')
  return (
    <>
      <FootRulePicker
        rules={values.rules}
        onChange={rules => dispatch({ type: 'setRules', rules })}
      />
      {generationRules.length > 0 && (
        <View className="gap-1">
          <FieldHeading label={t('editor.details.generationRules')} />
          <View className="flex-row flex-wrap gap-x-2">
            <RuleChips
              rules={generationRules}
              onRemove={kind =>
                dispatch({
                  type: 'setRules',
                  rules: removeRules(values.rules, kind)
                })
              }
            />
          </View>
        </View>
      )}
      <View className="gap-1">
        <FieldHeading label={t('editor.details.tags')} />
        <TagPicker
          selectedTagIds={values.tagIds}
          onChange={tagIds => dispatch({ type: 'setTags', tagIds })}
        />
      </View>
    </>
  )
}

/** The content of the grade sheet. Every change applies at once, as an undo step. */
export function DetailsForm({ editor }: EditorProps): ReactElement {
  const { isPro, requirePro } = useProGate()
  return (
    <>
      <GradeField editor={editor} />
      {isPro ? (
        <ProFields editor={editor} />
      ) : (
        <ListSection>
          <ListRow
            prefix="tag"
            title={t('editor.details.proFields')}
            onPress={requirePro}
          >
            <ProChip />
          </ListRow>
        </ListSection>
      )}
    </>
  )
}
