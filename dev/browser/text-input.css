/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
  /* The browser ignores `padding` when it scrolls the caret into view. */
  scroll-padding-block: 12px;
}
