@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter/latin.woff2') format('woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2 {
  font-weight: 600;
  text-wrap: balance;
}
h1 {
  font-size: 1.5rem;
  line-height: 2rem;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.75rem;
}
strong {
  font-weight: 600;
}
a {
  color: var(--link);
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.column {
  max-width: 40rem;
  margin-inline: auto;
  padding: 16px;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.card {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--card);
}
.centred {
  padding-block: 32px;
  justify-items: center;
  text-align: center;
}
.small {
  font-size: 0.875rem;
  line-height: 1.25rem;
}
.muted {
  color: var(--muted);
}
.note {
  padding: 12px;
  border-radius: 12px;
  background: var(--tint);
  font-size: 0.875rem;
}
.note.danger {
  background: color-mix(in srgb, var(--danger) 12%, transparent);
}
.points {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

.site-header {
  border-bottom: 1px solid var(--hairline);
  background: var(--card);
}
.site-header .column {
  display: flex;
  min-height: 57px;
  flex-wrap: wrap;
  justify-content: space-between;
  padding-block: 6px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 20px;
  font-weight: 700;
}
.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 24px;
  padding-top: 0;
}
.site-header a,
.site-footer a {
  padding-block: 12px;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.button {
  display: flex;
  min-height: 48px;
  align-items: center;
  justify-content: center;
  padding: 8px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.button.outline {
  border: 1px solid var(--outline);
  background: var(--card);
  color: var(--ink);
}
.button.danger {
  background: var(--danger);
  color: var(--card);
}

.field {
  display: grid;
  gap: 6px;
}
.field > label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.field textarea {
  min-height: 112px;
  resize: vertical;
}
.field ::file-selector-button {
  padding: 0 12px 0 0;
  border: 0;
  background: none;
  color: var(--link);
  font: inherit;
  font-weight: 600;
}
.field [aria-invalid] {
  border-color: var(--danger);
}
.problem {
  color: var(--danger);
  font-size: 0.875rem;
}
.choice {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 12px;
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--link);
}
