import { thresholdScores } from '../threshold-scores'

const faintCandidate = { score: 0.8 }

function createCandidates(score: number) {
  return Array.from({ length: 30 }, () => ({ score }))
}

describe('thresholdScores', () => {
  it('keeps a faint candidate among low-contrast holds', () => {
    expect(thresholdScores([faintCandidate, ...createCandidates(2)])).toContain(
      faintCandidate
    )
  })

  it('drops a faint candidate among high-contrast holds', () => {
    expect(
      thresholdScores([faintCandidate, ...createCandidates(10)])
    ).not.toContain(faintCandidate)
  })

  it('drops a faint candidate on an otherwise bare wall', () => {
    expect(thresholdScores([faintCandidate])).toEqual([])
  })

  it('returns the best candidate first', () => {
    expect(thresholdScores([{ score: 2 }, { score: 5 }])).toEqual([
      { score: 5 },
      { score: 2 }
    ])
  })
})
