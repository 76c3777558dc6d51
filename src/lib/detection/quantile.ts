/** Sorts `values` in place. `quantile` is in [0, 1). */
export function getQuantile(values: Float32Array, quantile: number): number {
  return values.sort()[Math.floor(quantile * values.length)]
}
