:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

@media (max-width: 359px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-safe-area-context reads env(safe-area-inset-*) from the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The blend mode keeps the bars legible on light and dark screens. */
.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 7% 0 9%;
  font: 14px PlusJakartaSans-SemiBold;
}

.status-bar::before {
  content: '9:41';
}

.home-indicator {
  position: absolute;
  inset: auto 33% 7px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
}

.disconnected::after {
  content: 'This app process has ended. Reload to start it again.';
  position: fixed;
  inset: 0;
  z-index: 100001;
  display: grid;
  place-content: center;
  padding: 48px;
  background: #222;
  color: #b8b5aa;
  font: 15px/1.5 PlusJakartaSans-Regular;
  text-align: center;
}

.build-error {
  box-sizing: border-box;
  padding: 56px 16px;
  overflow: auto;
  font: 13px/1.5 monospace;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.html-view {
  position: absolute;
  border: 0;
  background: #fff;
  color-scheme: light;
  transform-origin: 0 0;
}

.date-picker {
  color: light-dark(#222, #f3efe0);
  font: 16px PlusJakartaSans-Regular;
}

.date-picker header {
  display: flex;
  align-items: center;
}

.date-picker strong {
  flex: 1;
  padding-left: 8px;
  font-family: PlusJakartaSans-Bold;
}

.date-picker button {
  width: 38px;
  height: 38px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.date-picker header button {
  color: light-dark(#065f40, #25c088);
  font-size: 24px;
}

.date-picker button:disabled {
  visibility: hidden;
}

.date-picker button[aria-pressed='true'] {
  background: light-dark(#065f40, #25c088);
  color: light-dark(#fff, #06100a);
  font-family: PlusJakartaSans-Bold;
}

.date-picker .days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  place-items: center;
}

.date-picker small {
  padding: 8px 0;
  font-size: 12px;
  opacity: 0.75;
}

.date-picker input {
  display: block;
  margin: 24px auto;
  padding: 12px 20px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#eae7db, #343434);
  color: inherit;
  font: 32px PlusJakartaSans-Bold;
}
