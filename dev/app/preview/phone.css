/* What the phone's system provides: its font, bars and switches. */
html {
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}
#root {
  display: flex;
}
body,
body * {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}
#root :is(input, textarea) {
  outline: none;
}

/* Inter is wider than the phone's system font, and its tabular set widens punctuation too. */
body [dir='auto'] {
  font-size-adjust: 0.515;
  font-variant-numeric: normal;
}

.status-bar,
.home-indicator {
  position: fixed;
  color: CanvasText;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 54px;
  padding: 0 30px 0 44px;
  font-size: 16px;
  font-weight: 600;
}
.home-indicator {
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}

#root div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }
  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    inset-inline-start: 2px;
    margin: 0 !important;
    background: white !important;
  }
  &:has(> input:checked) > div:nth-child(2) {
    inset-inline-start: 22px;
  }
}

/* react-native-web's Modal focuses its first button. */
[aria-modal] :focus-visible {
  outline: none;
}

#root svg text {
  user-select: none;
}

.notification {
  position: fixed;
  inset: 54px 8px auto;
  animation: slide-in 280ms ease-out;

  button {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: center;
    gap: 11px;
    width: 100%;
    padding: 13px 14px;
    border: 0;
    border-radius: 22px;
    background: light-dark(rgb(250 250 252 / 90%), rgb(52 55 62 / 90%));
    backdrop-filter: blur(20px);
    box-shadow: 0 8px 30px rgb(0 0 0 / 22%);
    color: CanvasText;
    font: inherit;
    font-size: 13.5px;
    line-height: 18px;
    text-align: start;
    white-space: pre-line;
    cursor: pointer;
  }
  strong {
    display: block;
    font-weight: 600;
  }
}
@keyframes slide-in {
  from {
    translate: 0 -160%;
  }
}

/* Above react-native-web's Modal, which is rendered outside #root. */
.status-bar,
.home-indicator,
.notification {
  z-index: 10000;
}
