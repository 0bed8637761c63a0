/* global document, window */

// The poster prints from the browser's menu too. This only saves looking for it on a phone.
const button = document.getElementById('print')
button.hidden = false
button.addEventListener('click', () => window.print())
