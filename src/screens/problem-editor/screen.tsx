export function ProblemEditorScreen(): null {
  return null
}
