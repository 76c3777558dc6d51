/* A phone draws no focus ring around a text field, and lets it shrink in a row. */
input,
textarea {
  outline: none;
  min-width: 0;
  resize: none;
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

/* A phone has one system font. On Linux, the navigator's system-ui differs from react-native-web's. */
[style*='system-ui'] {
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif !important;
}
