/* A phone draws no focus ring around a text field, and lets it shrink in a row. */
input,
textarea {
  outline: none;
  min-width: 0;
}
