/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
