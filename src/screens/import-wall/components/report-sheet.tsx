import { zodResolver } from '@hookform/resolvers/zod'
import { FieldError } from 'heroui-native'
import type { ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { View } from 'react-native'

import { describeApiError } from '@/components/account/api-error-message'
import { useApiMutation } from '@/components/account/use-api-mutation'
import { useAuthenticatedCall } from '@/components/account/use-authenticated-call'
import { ActionButton } from '@/components/action-button'
import { ControlledInput } from '@/components/form/controlled-input'
import { FormSheet } from '@/components/form-sheet'
import { ListRow } from '@/components/list-row'
import { ListSection } from '@/components/list-section'
import { showErrorToast, showSuccessToast } from '@/components/toast'
import { MAX_NOTE_LENGTH } from '@/data/shared/limits'
import {
  REPORT_REASONS,
  type WallReport,
  wallReportSchema
} from '@/data/shared/share'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

const resolver = zodResolver(wallReportSchema.required(), {
  error: issue =>
    issue.code === 'too_big'
      ? t('common.tooLong', { max: MAX_NOTE_LENGTH })
      : t('sharing.report.reasonRequired')
})

interface ReportSheetProps {
  shareCode: string
  isOpen: boolean
  onClose: () => void
}

/** Keeps the form's values while the sheet is closed, so a failed report loses no text. */
export function ReportSheet({
  shareCode,
  isOpen,
  onClose
}: ReportSheetProps): ReactElement {
  const { api } = useServices()
  const callAuthenticated = useAuthenticatedCall()
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { note: '' }
  })
  const {
    field: { value: selectedReason, onChange: selectReason },
    fieldState: { error: reasonError }
  } = useController({ control, name: 'reason' })

  const submission = useApiMutation({
    // Without the signal, the request completes after the user leaves the screen.
    callApi: (report: WallReport) =>
      callAuthenticated(() => api.reportWall(shareCode, report)),
    onSuccess: () => {
      reset()
      showSuccessToast(t('sharing.report.done'), t('sharing.report.doneHint'))
    },
    onError: error =>
      showErrorToast(t('sharing.report.failed'), describeApiError(error).title)
  })
  const submitForm = handleSubmit(report => {
    // The request may open sign-in, which an open sheet would cover on iOS.
    onClose()
    submission.sendRequest(report)
  })

  return (
    <FormSheet
      isOpen={isOpen}
      title={t('sharing.report.action')}
      footer={
        <ActionButton
          label={t('sharing.report.submit')}
          isPending={submission.isPending}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <View className="gap-1.5">
        <ListSection title={t('sharing.report.reasonLabel')}>
          {REPORT_REASONS.map(reason => (
            <ListRow
              key={reason}
              title={t(`sharing.report.reasons.${reason}`)}
              isSelected={reason === selectedReason}
              onPress={() => selectReason(reason)}
            />
          ))}
        </ListSection>
        <FieldError isInvalid={reasonError !== undefined} className="px-4">
          {reasonError?.message}
        </FieldError>
      </View>
      <ControlledInput
        control={control}
        name="note"
        label={t('sharing.report.noteLabel')}
        multiline
        textAlignVertical="top"
        className="h-auto min-h-20 py-3"
      />
    </FormSheet>
  )
}
