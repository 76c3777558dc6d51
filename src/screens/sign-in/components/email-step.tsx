import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { View } from 'react-native'
import { z } from 'zod'

import { ApiErrorNotice } from '@/components/account/api-error-notice'
import { FormHeading } from '@/components/account/form-heading'
import { useApiMutation } from '@/components/account/use-api-mutation'
import { ActionButton } from '@/components/action-button'
import { ControlledInput } from '@/components/form/controlled-input'
import { emailSchema, SIGN_IN_CODE_LENGTH } from '@/data/shared/auth'
import { t } from '@/lib/i18n'
import { useServices } from '@/services/services-context'

const resolver = zodResolver(z.object({ email: emailSchema }), {
  error: () => t('account.emailStep.invalid')
})

interface EmailStepProps {
  initialEmail: string
  onCodeSent: (email: string) => void
}

export function EmailStep({
  initialEmail,
  onCodeSent
}: EmailStepProps): ReactElement {
  const { api } = useServices()
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { email: initialEmail }
  })
  const codeRequest = useApiMutation({
    callApi: api.requestCode,
    onSuccess: (_result, email) => onCodeSent(email),
    retry: false
  })
  const submitForm = handleSubmit(({ email }) => codeRequest.sendRequest(email))

  return (
    <>
      <FormHeading
        title={t('account.emailStep.title')}
        hint={t('account.emailStep.hint', { length: SIGN_IN_CODE_LENGTH })}
      />
      <View className="gap-4">
        <ControlledInput
          control={control}
          name="email"
          label={t('account.emailStep.label')}
          placeholder={t('account.emailStep.placeholder')}
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
        <ApiErrorNotice error={codeRequest.error} />
        <ActionButton
          icon="mail"
          label={t('account.emailStep.submit')}
          isPending={codeRequest.isPending}
          onPress={submitForm}
        />
      </View>
    </>
  )
}
