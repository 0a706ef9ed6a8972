/* Makes text fields behave as on a phone: no focus ring, and multiline fields grow with their text. */
input,
textarea {
  outline: none;
  min-width: 0;
}

textarea {
  field-sizing: content;
}
