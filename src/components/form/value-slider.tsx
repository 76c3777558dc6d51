import { Slider } from 'heroui-native'
import type { ReactElement } from 'react'
import type { AccessibilityActionEvent } from 'react-native'

import { clampToRange } from '@/lib/geometry/clamp'
import { t } from '@/lib/i18n'

import { playSelectionHaptic } from '../haptics'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface ValueSliderProps {
  accessibilityLabel: string
  /** One value, or the lower and upper bound of a range. */
  values: number[]
  min: number
  max: number
  step?: number
  /** Returns the text that a screen reader speaks for a value. */
  formatValue: (value: number) => string
  onChange: (values: number[]) => void
}

/** HeroUI's slider with a larger thumb, haptics and screen reader adjustment. */
export function ValueSlider({
  accessibilityLabel: label,
  values,
  min,
  max,
  step = 1,
  formatValue,
  onChange
}: ValueSliderProps): ReactElement {
  const thumbLabels =
    values.length === 1
      ? [label]
      : [t('common.lowest', { label }), t('common.highest', { label })]

  function changeValues(nextValues: number[]): void {
    if (nextValues.every((value, index) => value === values[index])) return
    playSelectionHaptic()
    onChange(nextValues)
  }

  function adjustThumb(
    thumbIndex: number,
    event: AccessibilityActionEvent
  ): void {
    const delta = event.nativeEvent.actionName === 'increment' ? step : -step
    const nextValue = clampToRange(
      values[thumbIndex] + delta,
      values[thumbIndex - 1] ?? min,
      values[thumbIndex + 1] ?? max
    )
    changeValues(
      values.map((value, index) => (index === thumbIndex ? nextValue : value))
    )
  }

  return (
    <Slider
      value={values}
      minValue={min}
      maxValue={max}
      step={step}
      className="py-2"
      onChange={value => changeValues([value].flat())}
    >
      <Slider.Track className="h-7 rounded-full">
        <Slider.Fill className="rounded-full" />
        {values.map((value, index) => (
          <Slider.Thumb
            key={thumbLabels[index]}
            index={index}
            accessible
            aria-label={thumbLabels[index]}
            aria-valuetext={formatValue(value)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            classNames={{
              thumbContainer: 'h-7 w-9 rounded-full',
              thumbKnob: 'rounded-full bg-white'
            }}
            onAccessibilityAction={event => adjustThumb(index, event)}
          />
        ))}
      </Slider.Track>
    </Slider>
  )
}
