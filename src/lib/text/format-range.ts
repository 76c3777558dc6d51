/** Returns "min–max", or the one value when they are equal. */
export function formatRange<Value extends string | number>(
  min: Value,
  max: Value
): string {
  return min === max ? String(min) : `${min}–${max}`
}
