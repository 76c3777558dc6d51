import { createGradePyramid } from '../grade-pyramid'

it('lists every grade from the hardest sent to the easiest', () => {
  const rows = createGradePyramid([
    { grade: 0, problemCount: 5 },
    { grade: 2, problemCount: 1 }
  ])

  expect(rows).toEqual([
    { grade: 2, problemCount: 1 },
    { grade: 1, problemCount: 0 },
    { grade: 0, problemCount: 5 }
  ])
})

it('has no rows without a send', () => {
  expect(createGradePyramid([])).toEqual([])
})
