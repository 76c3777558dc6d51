import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useController, useForm, useWatch } from 'react-hook-form'

import { ASCENT_RESULTS, type AscentValues } from '@/data/shared/ascent'
import {
  createAscentFormSchema,
  getLatestAscentDate
} from '@/lib/ascents/ascent-form'
import { t } from '@/lib/i18n'

import { AttemptsField } from './attempts-field'
import { DateField } from './date-field'
import { ActionButton } from '../action-button'
import { ControlledInput } from '../form/controlled-input'
import { SegmentedControl } from '../form/segmented-control'
import { useUnsavedTextGuard } from '../guarded-sheet'
import { useAsyncAction } from '../use-async-action'
import { useToday } from '../use-today'

interface AscentFormProps {
  /** Without them, the form starts as today's first-attempt send. */
  savedValues?: AscentValues
  isDisabled: boolean
  onSubmit: (values: AscentValues) => void
}

export function AscentForm({
  savedValues,
  isDisabled,
  onSubmit
}: AscentFormProps): ReactElement {
  const today = useToday()
  const latestDate = getLatestAscentDate(today, savedValues?.date)
  const savedNote = savedValues?.note ?? ''
  const { isPending, runAction } = useAsyncAction(t('common.writeFailed'))
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAscentFormSchema(latestDate)),
    defaultValues: {
      date: savedValues?.date ?? today,
      attempts: String(savedValues?.attempts ?? 1),
      result: savedValues?.result ?? 'sent',
      note: savedNote
    }
  })
  const {
    field: { value: result, onChange: setResult }
  } = useController({ control, name: 'result' })
  const note = useWatch({ control, name: 'note' })
  useUnsavedTextGuard(note.trim() !== savedNote)

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('ascents.result')}
        options={ASCENT_RESULTS.map(value => ({
          value,
          label: t(`ascents.statuses.${value}`)
        }))}
        value={result}
        onChange={setResult}
      />
      <AttemptsField control={control} />
      <DateField control={control} latestDate={latestDate} />
      <ControlledInput
        control={control}
        name="note"
        label={t('ascents.note')}
        placeholder={t('ascents.notePlaceholder')}
        multiline
        textAlignVertical="top"
        className="max-h-40 min-h-20 py-3"
      />
      <ActionButton
        label={t('ascents.save')}
        isDisabled={isDisabled || isPending}
        onPress={() => runAction(handleSubmit(onSubmit))}
      />
    </>
  )
}
