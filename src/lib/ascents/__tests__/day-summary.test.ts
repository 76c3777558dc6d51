import { summarizeDay } from '../day-summary'

it('counts sends and ignores a harder project', () => {
  const summary = summarizeDay([
    { result: 'sent', grade: 2 },
    { result: 'sent', grade: 10 },
    { result: 'project', grade: 12 }
  ])

  expect(summary).toEqual({ sendCount: 2, hardestGrade: 10 })
})

it('has no hardest grade without a send', () => {
  expect(
    summarizeDay([{ result: 'project', grade: 5 }]).hardestGrade
  ).toBeNull()
})
