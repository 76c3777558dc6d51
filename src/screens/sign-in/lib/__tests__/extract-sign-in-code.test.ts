import { extractSignInCode } from '../extract-sign-in-code'

it.each([
  '012345',
  ' 012 345\n',
  '０１２３４５',
  'Your Spraysmith sign-in code is 012345. It works once, within 10 minutes.'
])('extracts the code from %j', text => {
  expect(extractSignInCode(text)).toBe('012345')
})

it('drops the digits that were typed before a paste', () => {
  expect(extractSignInCode('99012345')).toBe('012345')
})

it('returns null for fewer than six digits', () => {
  expect(extractSignInCode('12345')).toBeNull()
})
