/*
 * On a phone, a covered screen keeps its layout. With `display: none`, FlashList
 * measures every row as empty, renders them all and loses its scroll position.
 */
[style*='display: none']:has(
  [data-testid='problem-list'],
  [data-testid='logbook-list']
) {
  display: flex !important;
  visibility: hidden;
}
