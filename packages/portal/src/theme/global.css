/* LOOK.md describes these tokens. colorProperties.ts defines the colours. */
:root {
  --font-title: 700 1.875rem/1.2 var(--font-family);
  --font-heading: 700 1.25rem/1.3 var(--font-family);
  --font-label: 600 0.875rem/1.35 var(--font-family);
  --font-caption: 400 0.8125rem/1.4 var(--font-family);
  --font-family: 'Inter Variable', system-ui, sans-serif;
  --radius-small: 8px;
  --radius-control: 12px;
  --radius-card: 16px;
  --radius-sheet: 22px;
  --radius-pill: 999px;
  --touch-target: 44px;
  --toolbar-height: 3.5rem;
  /* The height of a control inside a table row. */
  --cell-control-height: 1.75rem;
  --motion: 280ms cubic-bezier(0.2, 0, 0, 1);
  --focus-ring: 2px solid var(--primary);
  --hover-tint: color-mix(in srgb, var(--text) 6%, transparent);
  --control-border: color-mix(in srgb, var(--text) 18%, transparent);
  --on-person-color: #fff;
  --car-card-gradient: radial-gradient(at 50% 35%, #2a3444, #10141b 80%);
  --backdrop: rgb(0 0 0 / 45%);
  --shadow: 0 12px 40px rgb(0 0 0 / 18%);

  color-scheme: light dark;
  accent-color: var(--primary);
  overflow-y: scroll;
  -webkit-text-size-adjust: 100%;

  &[data-appearance='light'] {
    color-scheme: light;
  }
  &[data-appearance='dark'] {
    color-scheme: dark;
  }
  @media (pointer: coarse) {
    --cell-control-height: var(--touch-target);

    &:has(dialog[open]) {
      overflow: hidden;
    }
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 var(--font-family);
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
dl,
dd,
ul,
ol {
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: break-word;
}

h1 {
  font: var(--font-title);
  letter-spacing: -0.025em;
}

h2 {
  font: var(--font-heading);
  letter-spacing: -0.015em;
}

h3 {
  font: var(--font-label);
}

strong {
  font-weight: 600;
}

small {
  color: var(--text-secondary);
  font: var(--font-caption);
}

a {
  color: var(--primary);
  text-decoration: none;
}

button,
input,
select,
textarea {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

:is(button, select):enabled {
  cursor: pointer;
}

::placeholder {
  color: var(--text-secondary);
  opacity: 1;
}

table {
  width: 100%;
  border-spacing: 0;
}

svg {
  flex: none;
}

:focus-visible {
  outline: var(--focus-ring);
  outline-offset: 2px;
}

[data-tone='neutral'] {
  --tone: var(--text-secondary);
  --tone-soft: var(--surface-muted);
}
[data-tone='primary'] {
  --tone: var(--primary);
  --tone-soft: var(--primary-soft);
}
[data-tone='success'] {
  --tone: var(--success);
  --tone-soft: var(--success-soft);
}
[data-tone='warning'] {
  --tone: var(--warning);
  --tone-soft: var(--warning-soft);
}
[data-tone='danger'] {
  --tone: var(--danger);
  --tone-soft: var(--danger-soft);
}

/* A link whose target is the whole of its nearest positioned ancestor. */
.stretched-link {
  &:hover {
    text-decoration: underline;
  }
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
