import { createTestWall } from '@/test/factories'

import {
  type AttributesForm,
  createAttributesForm,
  estimateWidth,
  resumeAttributesForm
} from '../attributes-form'
import { createAttributesParser } from '../attributes-parser'

const wall = createTestWall({ heightM: 3.25, widthM: 2.44 })
const metricForm = createAttributesForm(wall, 'metric')
const imperialForm = createAttributesForm(wall, 'imperial')

function parseForm(form: AttributesForm) {
  const { data, error } = createAttributesParser(wall, form.units).safeParse(
    form
  )
  return { data, messages: error?.issues.map(issue => issue.message) }
}

describe('createAttributesParser', () => {
  it.each(['3,2', ' 3.2 '])('reads the height "%s" as 3.2 m', height => {
    expect(parseForm({ ...metricForm, height }).data?.heightM).toBe(3.2)
  })

  it('converts feet to metres', () => {
    expect(parseForm({ ...imperialForm, height: '10' }).data?.heightM).toBe(
      3.048
    )
  })

  it('keeps the exact lengths of a form in feet that was not edited', () => {
    expect(parseForm(imperialForm).data).toMatchObject({
      heightM: 3.25,
      widthM: 2.44
    })
  })

  it('accepts the rounded lower limit that its message names', () => {
    expect(parseForm({ ...imperialForm, width: '1.6' }).data?.widthM).toBe(0.5)
  })

  it('names the height range in feet', () => {
    expect(parseForm({ ...imperialForm, height: '40' }).messages).toEqual([
      'Enter 3.3 to 32.8 ft'
    ])
  })

  it.each([
    [{ height: '11' }, 'Enter 1 to 10 m'],
    [{ height: '' }, 'Enter 1 to 10 m'],
    [{ width: 'wide' }, 'Enter 0.5 to 30 m'],
    [{ angle: '71' }, 'Enter a whole number from 0 to 70'],
    [{ angle: '12,5' }, 'Enter a whole number from 0 to 70'],
    [{ name: '  ' }, 'Give your wall a name'],
    [{ name: 'x'.repeat(61) }, 'Use at most 60 characters']
  ])('rejects %j', (fields, expected) => {
    expect(parseForm({ ...metricForm, ...fields }).messages).toEqual([expected])
  })
})

describe('estimateWidth', () => {
  it('follows the proportions of the photo', () => {
    expect(estimateWidth({ height: '3,2', units: 'metric' }, 0.75)).toBe('2.4')
  })

  it('stays within the width limit', () => {
    expect(estimateWidth({ height: '10', units: 'metric' }, 5)).toBe('30')
  })
})

describe('resumeAttributesForm', () => {
  it('converts typed lengths when the units have changed', () => {
    expect(resumeAttributesForm(metricForm, 'imperial', 1)).toEqual(
      imperialForm
    )
  })

  it('estimates the width again for new corners', () => {
    const form = { ...metricForm, isWidthEstimated: true }

    expect(resumeAttributesForm(form, 'metric', 2).width).toBe('6.5')
  })

  it('keeps a width that the user typed', () => {
    expect(resumeAttributesForm(metricForm, 'metric', 2).width).toBe('2.44')
  })
})
