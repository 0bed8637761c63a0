@tailwind base;
@tailwind utilities;

/* As on a phone: text boxes grow with their text, and scroll bars take no room. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* As on a phone: a switch keeps its thumb's colour when it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
