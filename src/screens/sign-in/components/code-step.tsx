import { getStringAsync } from 'expo-clipboard'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { ApiErrorNotice } from '@/components/account/api-error-notice'
import { FormHeading } from '@/components/account/form-heading'
import { useApiMutation } from '@/components/account/use-api-mutation'
import { useRefreshSession } from '@/components/account/use-session'
import { ActionButton } from '@/components/action-button'
import { useCloseScreen } from '@/components/navigation/use-close-screen'
import { showInfoToast, showSuccessToast } from '@/components/toast'
import { useAsyncAction } from '@/components/use-async-action'
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES
} from '@/data/shared/auth'
import { t } from '@/lib/i18n'
import { hasErrorKind } from '@/services/api/error-kind'
import { useServices } from '@/services/services-context'

import { CodeInput } from './code-input'
import { extractSignInCode } from '../lib/extract-sign-in-code'

interface CodeStepProps {
  email: string
  onChangeEmail: () => void
}

export function CodeStep({
  email,
  onChangeEmail
}: CodeStepProps): ReactElement {
  const { api } = useServices()
  const refreshSession = useRefreshSession()
  const closeScreen = useCloseScreen()
  const { runAction } = useAsyncAction(t('account.codeStep.nothingToPaste'))
  const [code, setCode] = useState('')

  const verification = useApiMutation({
    callApi: (enteredCode: string, signal) =>
      api.verifyCode(email, enteredCode, signal),
    onSuccess: async () => {
      await refreshSession()
      showSuccessToast(t('account.signedIn'))
      closeScreen()
    },
    onError: error => {
      if (hasErrorKind(error, 'invalidCode')) setCode('')
    },
    retry: false
  })
  const codeRequest = useApiMutation({
    callApi: api.requestCode,
    onSuccess: () => {
      setCode('')
      showSuccessToast(t('account.codeStep.resent'))
    },
    retry: false
  })

  function clearErrors(): void {
    verification.clearError()
    codeRequest.clearError()
  }

  function enterCode(nextCode: string): void {
    clearErrors()
    setCode(nextCode)
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verification.sendRequest(nextCode)
    }
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractSignInCode(await getStringAsync())
    if (pastedCode) enterCode(pastedCode)
    else showInfoToast(t('account.codeStep.nothingToPaste'))
  }

  function resendCode(): void {
    clearErrors()
    codeRequest.sendRequest(email)
  }

  return (
    <>
      <FormHeading
        title={t('account.codeStep.title')}
        hint={t('account.codeStep.hint', {
          email,
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES
        })}
      />
      <View className="gap-4">
        <CodeInput
          code={code}
          isInvalid={hasErrorKind(verification.error, 'invalidCode')}
          onChange={enterCode}
        />
        <ApiErrorNotice error={verification.error ?? codeRequest.error} />
        {code.length === SIGN_IN_CODE_LENGTH ? (
          <ActionButton
            label={t('account.signIn')}
            isPending={verification.isPending}
            onPress={() => enterCode(code)}
          />
        ) : (
          <ActionButton
            variant="secondary"
            icon="copy"
            label={t('account.codeStep.paste')}
            onPress={() => runAction(pasteCode)}
          />
        )}
        <View className="flex-row flex-wrap justify-evenly">
          <ActionButton
            variant="ghost"
            label={t('account.codeStep.resend')}
            isPending={codeRequest.isPending}
            onPress={resendCode}
          />
          <ActionButton
            variant="ghost"
            label={t('account.codeStep.changeEmail')}
            onPress={onChangeEmail}
          />
        </View>
      </View>
    </>
  )
}
