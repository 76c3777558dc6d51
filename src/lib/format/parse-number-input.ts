/** Parses a non-negative number with a decimal point or comma. Returns null for any other `text`. */
export function parseNumberInput(text: string): number | null {
  const [, integerDigits, fractionDigits] =
    /^\s*(\d*)[.,]?(\d*)\s*$/.exec(text) ?? []
  if (!integerDigits && !fractionDigits) return null
  return Number(`${integerDigits}.${fractionDigits}`)
}
