:root {
  --text: #f3efe0;
  --muted: #b8b5aa;
  --accent: #25c088;
  --surface: #222;
  --raised: #343434;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: radial-gradient(circle at 30% 40%, #1c2b26, #111 60%) fixed;
  color: var(--text);
  font:
    14px/1.4 PlusJakartaSans-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px 56px;
  padding: 16px;
}

.phone {
  position: relative;
  padding: 11px;
  border-radius: 58px;
  background: #050505;
  box-shadow:
    0 0 0 2px #4a4d4b,
    0 0 0 3px #191a1a,
    0 30px 80px #000a;
}

.phone iframe {
  display: block;
  border: 0;
  border-radius: 47px;
  background: #2b2b2b;
}

.phone::after {
  content: '';
  position: absolute;
  top: 21px;
  left: calc(50% - 52px);
  width: 104px;
  height: 28px;
  border-radius: 14px;
  background: #050505;
}

.phone.compact {
  border-radius: 34px;
}

.phone.compact iframe {
  border-radius: 23px;
}

.phone.compact::after {
  top: 17px;
  left: calc(50% - 6px);
  width: 12px;
  height: 12px;
}

@media (min-width: 960px) {
  .phone {
    position: sticky;
    top: 16px;
  }
}

aside {
  display: grid;
  gap: 10px;
  width: 440px;
  max-width: 100%;
}

h1 {
  margin: 0;
  font: 24px PlusJakartaSans-Bold;
}

h1 span {
  color: var(--accent);
}

h2 {
  margin: 0;
  color: var(--muted);
  font: 11px PlusJakartaSans-SemiBold;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

p {
  margin: 0;
  color: var(--muted);
}

[role='alert'] {
  color: #ff7a7a;
}

section {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

.choices {
  display: flex;
  padding: 2px;
  border-radius: 9px;
  background: #161616;
}

button,
input {
  padding: 6px 10px;
  border: 0;
  border-radius: 7px;
  background: var(--raised);
  color: inherit;
  font: 13px PlusJakartaSans-SemiBold;
  cursor: pointer;
}

button:hover {
  filter: brightness(1.2);
}

button:disabled {
  opacity: 0.5;
  cursor: progress;
}

.row > button {
  flex: 1 1 auto;
  padding: 9px 10px;
}

.choices button {
  background: none;
  color: var(--muted);
}

.choices button[aria-pressed='true'] {
  background: var(--accent);
  color: #06100a;
}

.notifications {
  display: grid;
  gap: 6px;
  max-height: 240px;
  overflow: auto;
}

.notifications button {
  display: grid;
  gap: 2px;
  padding: 8px 12px;
  text-align: left;
}

.notifications span {
  color: var(--muted);
  font: 12px PlusJakartaSans-Regular;
  white-space: pre-line;
}
