import { toggleHoldRule } from '../hold-rules'

it.each(['use', 'start', 'end', 'avoid'] as const)(
  'removes the %s rule on a second tap',
  tool => {
    const rules = toggleHoldRule([], 'a1', tool)

    expect(toggleHoldRule(rules, 'a1', tool)).toEqual([])
  }
)

it('replaces the rule of a hold that is tapped with another tool', () => {
  const rules = toggleHoldRule([], 'a1', 'avoid')

  expect(toggleHoldRule(rules, 'a1', 'start')).toEqual([
    { kind: 'forceHold', payload: { holdId: 'a1', role: 'start' } }
  ])
})

it('keeps the rules of other holds', () => {
  const rules = toggleHoldRule([], 'a1', 'use')

  expect(toggleHoldRule(rules, 'b2', 'avoid')).toEqual([
    { kind: 'forceHold', payload: { holdId: 'a1', role: null } },
    { kind: 'excludeHold', payload: { holdId: 'b2' } }
  ])
})
