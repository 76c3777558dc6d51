import { getAvailableStep } from '../available-step'

it('stays at the holds when only the uncropped photo is missing', () => {
  const files = { hasSourcePhoto: false, hasCroppedPhoto: true }

  expect(getAvailableStep('holds', files)).toBe('holds')
})

it('returns to the crop when the cropped photo is missing', () => {
  const files = { hasSourcePhoto: true, hasCroppedPhoto: false }

  expect(getAvailableStep('holds', files)).toBe('crop')
})

it('asks for a photo when there is none to crop', () => {
  const files = { hasSourcePhoto: false, hasCroppedPhoto: true }

  expect(getAvailableStep('crop', files)).toBe('photo')
})
