/* A phone draws no focus ring around a text field, and lets it shrink in a row. */
input,
textarea {
  outline: none;
  min-width: 0;
}

/* HeroUI hides the text field above a code's digit boxes only on iOS and Android. */
input[autocomplete='one-time-code'] {
  opacity: 0;
}

/* A native header truncates its title to fit between its buttons. */
div:has(> h1[aria-level]) {
  flex-shrink: 1;
}

div:has(> h1[aria-level]) + div,
div:has(+ div > h1[aria-level]) {
  min-width: max-content;
}
