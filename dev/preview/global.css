@tailwind base;
@tailwind utilities;

/* As on a phone: text boxes grow with their text, and scroll bars take no room. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}
