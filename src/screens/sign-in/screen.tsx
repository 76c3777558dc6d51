import { type ReactElement, useState } from 'react'

import { ScreenHeader } from '@/components/navigation/screen-header'
import { ScrollScreen } from '@/components/scroll-screen'
import { t } from '@/lib/i18n'

import { CodeStep } from './components/code-step'
import { EmailStep } from './components/email-step'

export function SignInScreen(): ReactElement {
  const [email, setEmail] = useState('')
  const [isCodeSent, setIsCodeSent] = useState(false)

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail)
    setIsCodeSent(true)
  }

  return (
    <ScrollScreen>
      <ScreenHeader title={t('account.signIn')} helpTopic="privacy" />
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      )}
    </ScrollScreen>
  )
}
