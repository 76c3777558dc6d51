import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'

import { ApiErrorNotice } from '@/components/account/api-error-notice'
import { FormHeading } from '@/components/account/form-heading'
import { useApiMutation } from '@/components/account/use-api-mutation'
import { useAuthenticatedCall } from '@/components/account/use-authenticated-call'
import { ActionButton } from '@/components/action-button'
import { ControlledInput } from '@/components/form/controlled-input'
import { ScrollScreen } from '@/components/scroll-screen'
import { SHARE_CODE_LENGTH } from '@/data/shared/share'
import { t } from '@/lib/i18n'
import { extractShareCode } from '@/lib/sharing/share-link'
import { useServices } from '@/services/services-context'

import { type DownloadedShare, downloadShare } from '../lib/download-share'

const formSchema = z.object({
  code: z
    .string()
    .overwrite(extractShareCode)
    .length(
      SHARE_CODE_LENGTH,
      t('sharing.import.incompleteCode', { length: SHARE_CODE_LENGTH })
    )
})

interface ShareCodeFormProps {
  initialCode: string
  onDownloaded: (share: DownloadedShare) => void
}

export function ShareCodeForm({
  initialCode,
  onDownloaded
}: ShareCodeFormProps): ReactElement {
  const { api } = useServices()
  const callAuthenticated = useAuthenticatedCall()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: initialCode }
  })
  const download = useApiMutation({
    callApi: (code: string, signal) =>
      callAuthenticated(() => downloadShare(api, code, signal)),
    onSuccess: share => onDownloaded(share)
  })
  const submitForm = handleSubmit(({ code }) => download.sendRequest(code))

  return (
    <ScrollScreen>
      <FormHeading
        title={t('sharing.import.codeTitle')}
        hint={t('sharing.import.codeHint')}
      />
      <View className="gap-4">
        <ControlledInput
          control={control}
          name="code"
          label={t('sharing.code.label')}
          placeholder={t('sharing.import.codePlaceholder')}
          autoFocus={initialCode === ''}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          className="h-auto min-h-16 text-center text-[24px] font-semibold tracking-wider"
          onChange={download.clearError}
          onSubmitEditing={() => submitForm()}
        />
        <ApiErrorNotice error={download.error} />
        <ActionButton
          icon="search"
          label={t('sharing.import.find')}
          isPending={download.isPending}
          onPress={submitForm}
        />
        {download.isPending && (
          <ActionButton
            variant="ghost"
            label={t('common.cancel')}
            onPress={download.cancelRequest}
          />
        )}
      </View>
    </ScrollScreen>
  )
}
