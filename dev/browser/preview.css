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
