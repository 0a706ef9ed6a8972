/* Makes text fields behave as on a phone: no focus ring, and multiline fields grow with their text. */
input,
textarea {
  outline: none;
  min-width: 0;
}

textarea {
  field-sizing: content;
}

/* Gives switches the proportions and the white thumb of a phone's. */
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;

  > div:nth-child(1) {
    height: 100% !important;
    border-radius: 14px !important;
  }

  > div:nth-child(2) {
    width: 24px !important;
    height: 24px !important;
    margin-left: 2px !important;
    top: 2px;
    background: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    margin-left: -26px !important;
  }
}

/* A covered screen keeps its layout, as on a phone. Without one, its list measures empty rows and loses its offset. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
