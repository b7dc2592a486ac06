* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 'Be Vietnam Pro',
    sans-serif;
  -webkit-tap-highlight-color: transparent;
}

main,
footer a {
  width: 100%;
  max-width: 480px;
  margin: 0 auto;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 12px 16px;
}

section,
dl {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

section {
  display: grid;
  justify-items: center;
  padding: 14px;
}

h1 {
  color: var(--muted);
  font-size: 10px;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

p {
  color: var(--muted);
  font-size: 12px;
  text-align: center;
  text-wrap: balance;
}

img {
  width: 208px;
  height: 208px;
  margin: 4px 0 8px;
  border-radius: 16px;
}

svg {
  flex: none;
  width: 18px;
  height: 18px;
  fill: currentColor;
}

button {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 700;
  text-align: right;
  overflow-wrap: anywhere;
  cursor: pointer;
}

button svg {
  color: var(--primary);
}

button:active,
a:active {
  opacity: 0.6;
}

section button {
  padding-left: 26px;
  font-size: min(30px, 8vw);
  font-weight: 900;
}

dl {
  padding: 2px 14px;
}

dl div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

dt {
  flex: none;
  color: var(--muted);
}

footer {
  position: sticky;
  bottom: 0;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  background: var(--card);
}

footer a {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 56px;
  border-radius: 18px;
  background: #5b5eee;
  color: #ffffff;
  font-weight: 900;
  letter-spacing: 0.5px;
  text-decoration: none;
  text-transform: uppercase;
}

output:not(:empty) {
  position: fixed;
  bottom: 96px;
  left: 50%;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-left: 5px solid var(--success);
  border-radius: 16px;
  background: var(--card);
  transform: translateX(-50%);
}

.paid,
.closed {
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 28px;
  text-align: center;
}

.paid svg,
.closed svg {
  width: 88px;
  height: 88px;
  margin-bottom: 14px;
  padding: 22px;
  border-radius: 28px;
  background: color-mix(in srgb, currentColor 10%, transparent);
  color: var(--gold);
}

.paid svg {
  color: var(--success);
}

.paid h1,
.closed h1 {
  color: inherit;
  font-size: 17px;
  letter-spacing: 0;
  text-transform: none;
}

.paid p,
.closed p {
  font-size: 14px;
}
