const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/

/** Parses a non-negative number with a decimal point or comma. Returns null for any other `text`. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.')
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null
}
