export function ProblemListScreen(): null {
  return null
}
