import { createCopyName } from '../copy-name'

it('numbers the first copy 2', () => {
  expect(createCopyName('Crimp 10', ['Crimp 10'])).toBe('Crimp 10 (2)')
})

it('replaces the number of a copy', () => {
  expect(createCopyName('Arete (2)', ['Arete', 'Arete (2)'])).toBe('Arete (3)')
})

it('truncates a long name to make room for the number', () => {
  expect(createCopyName('a'.repeat(60), [])).toBe(`${'a'.repeat(56)} (2)`)
})

it('does not split an emoji when it truncates', () => {
  expect(createCopyName(`${'a'.repeat(55)}🧗`, [])).toBe(
    `${'a'.repeat(55)} (2)`
  )
})
