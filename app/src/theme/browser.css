/* Rules that only a browser needs. A phone draws its own keyboard focus. */

/* The kit's elements, with React Native's defaults. Having no specificity, they yield to any class. */
:where(.box, .letters) {
  flex-shrink: 0;
  min-width: 0;
  min-height: 0;
}

:where(.box) {
  display: flex;
  flex-direction: column;
  align-content: flex-start;
  align-items: stretch;
}

:where(.letters) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.target) {
  position: relative;
  touch-action: manipulation;
}

.lucide {
  flex-shrink: 0;
  stroke-width: var(--iconStroke);
}

:focus {
  outline: none;
}

:focus-visible:not([tabindex='-1']) {
  outline: 3px solid var(--focus) !important;
  outline-offset: 2px;
  z-index: 1;
}

/* Rows, tabs and lists run to an edge that would cut an outer ring. */
[data-ring='inside']:focus-visible,
[data-ring='header']:focus-visible {
  outline-offset: -3px !important;
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -2px !important;
}

textarea {
  field-sizing: content;
}

/* Tailwind's reset turns an empty field, and so its caret, pale grey. */
input:placeholder-shown,
textarea:placeholder-shown {
  color: var(--text);
}

/* Focus enters a sheet as it rises; the browser would scroll its frame to follow, and stay there. */
[aria-modal='true'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* High Contrast's yellow ring would vanish on its solid banners. */
.bg-warningSurface,
.bg-alertSurface,
.bg-successSurface {
  --focus: var(--warningText);
}

[data-ring='header'] {
  --focus: var(--headerFocus);
}

/* A break point that copying, find-in-page and screen readers never meet. */
[data-soft-hyphen]::before {
  content: '\AD';
  content: '\AD' / '';
}

/* A screen behind another keeps its size, since FlashList never recovers from measuring nothing. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
}

/* Closed tabs and covered screens are kept from the Tab key, and keep their layout for the return. */
[aria-hidden='true'] [role='main'] {
  content-visibility: hidden;
}

[aria-hidden='true'] [role='navigation'] {
  visibility: hidden;
}
