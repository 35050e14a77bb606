:root {
  color-scheme: light dark;
  --surface: light-dark(#fff, #181b21);
  --muted: light-dark(#e9ecf1, #252a33);
  --secondary: light-dark(#5b6270, #9fa7b5);
  --primary: light-dark(#0a5fe0, #5aa2ff);
}
body {
  margin: 0;
  background: light-dark(#dde1e8, #05070a);
  font:
    14px/1.45 'Inter Variable',
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}
iframe {
  position: sticky;
  top: 20px;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 6px solid #15171c;
  border-radius: 52px;
  clip-path: inset(0 round 52px);
}
aside {
  display: grid;
  flex: 0 1 520px;
  gap: 12px;
  min-width: 0;
}
section {
  min-width: 0;
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
}
h2 {
  margin: 0 0 10px;
  font-size: 16px;
}
h3 {
  margin: 14px 0 6px;
  color: var(--secondary);
  font-size: 12px;
  text-transform: uppercase;
}
p {
  margin: 8px 0 0;
  color: var(--secondary);
  overflow-wrap: anywhere;
  white-space: pre-line;
}
a {
  color: var(--primary);
}
code {
  color: CanvasText;
  font-weight: 600;
  user-select: all;
}
details + details {
  margin-top: 8px;
}
summary,
button {
  cursor: pointer;
}
button,
input {
  padding: 7px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--muted);
  color: inherit;
  font: inherit;
}
input {
  min-width: 40px;
  margin-left: 6px;
  field-sizing: content;
}
::placeholder {
  color: var(--secondary);
}
button[aria-pressed='true'] {
  background: var(--primary);
  color: light-dark(#fff, #06101f);
}
[role='alert'] {
  color: light-dark(#c42118, #ff7a70);
}
.controls,
form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
form:has(input) {
  width: 100%;
}
