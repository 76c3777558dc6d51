import { InputOTP } from 'heroui-native'
import type { ReactElement } from 'react'

import { MAX_CONTROL_FONT_SCALE } from '@/components/text-scale'
import { SIGN_IN_CODE_LENGTH } from '@/data/shared/auth'
import { t } from '@/lib/i18n'

import { extractSignInCode } from '../lib/extract-sign-in-code'

/**
 * The text field truncates a paste such as "123 456" to maxLength before
 * pasteTransformer receives it, so the pattern limits the code's length instead.
 */
const MAX_PASTE_LENGTH = 200
const PARTIAL_CODE_PATTERN = `^\\d{1,${SIGN_IN_CODE_LENGTH}}$`

interface CodeInputProps {
  code: string
  isInvalid: boolean
  onChange: (code: string) => void
}

export function CodeInput({
  code,
  isInvalid,
  onChange
}: CodeInputProps): ReactElement {
  return (
    <InputOTP
      value={code}
      maxLength={MAX_PASTE_LENGTH}
      pattern={PARTIAL_CODE_PATTERN}
      isInvalid={isInvalid}
      pasteTransformer={text => extractSignInCode(text) ?? text}
      textInputProps={{
        autoFocus: true,
        accessibilityLabel: t('account.codeStep.label'),
        accessibilityHint: undefined,
        accessibilityValue: { text: [...code].join(' ') }
      }}
      onChange={onChange}
    >
      <InputOTP.Group className="flex-1">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <InputOTP.Slot key={index} index={index} className="h-16 flex-1">
            <InputOTP.SlotValue
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="text-2xl"
            />
            <InputOTP.SlotCaret />
          </InputOTP.Slot>
        ))}
      </InputOTP.Group>
    </InputOTP>
  )
}
