export function GenerationRulesScreen(): null {
  return null
}
