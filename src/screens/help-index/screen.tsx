export function HelpIndexScreen(): null {
  return null
}
