export function ProblemDetailScreen(): null {
  return null
}
