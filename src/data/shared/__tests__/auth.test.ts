import { emailSchema, signInCodeSchema } from '../auth'

it('ignores the letter case and outer spaces of an email', () => {
  expect(emailSchema.parse(' Ada.L+Wall@Example.COM\n')).toBe(
    'ada.l+wall@example.com'
  )
})

it.each([
  '',
  'ada',
  'ada@example',
  'ada@example.com, eve@example.com',
  'ada@example.com\r\nBcc: eve@example.com',
  'ada\0@example.com',
  `${'a'.repeat(250)}@example.com`
])('rejects the email %j', email => {
  expect(emailSchema.safeParse(email).success).toBe(false)
})

it.each(['012345', ' 012 345\n', '012-345', '０１２３４５'])(
  'reads the sign-in code %j',
  code => {
    expect(signInCodeSchema.parse(code)).toBe('012345')
  }
)

it.each(['', '12345', '1234567', '12345a'])(
  'rejects the sign-in code %j',
  code => {
    expect(signInCodeSchema.safeParse(code).success).toBe(false)
  }
)
