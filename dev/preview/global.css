@tailwind base;
@tailwind utilities;

/* As on a phone: text boxes grow with their text, and scroll bars take no room. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* Tailwind's reset would paint over the colour that the app gives a placeholder. */
input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor);
}

/* As on a phone: a switch keeps its thumb's colour when it is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* As on a phone, a screen behind another keeps its size. Otherwise its lists measure every row as 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
