import { getReachLimitM } from '../reach-limit'

it('scales with the height of a low wall', () => {
  expect(getReachLimitM(2, 1.75)).toBeCloseTo(0.9)
})

it('is capped by the arm span on a tall wall', () => {
  expect(getReachLimitM(4.5, 1.6)).toBeCloseTo(1.2)
})
