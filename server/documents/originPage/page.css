* {
  box-sizing: border-box;
  margin: 0;
}
body {
  --tone: var(--primary);
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 'Be Vietnam Pro',
    sans-serif;
  overflow-wrap: anywhere;
}
.success {
  --tone: var(--success);
}
.gold {
  --tone: var(--gold);
}
.danger {
  --tone: var(--danger);
}

svg {
  flex: none;
  width: 24px;
  height: 24px;
  fill: currentColor;
}
p {
  color: var(--muted);
  font-size: 12px;
}
a {
  display: grid;
  place-items: center;
  min-height: 44px;
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
}
a:active,
button:active,
button:disabled {
  opacity: 0.6;
}

nav,
main,
footer {
  max-width: 480px;
  margin: 0 auto;
  padding: 6px 16px;
}
header {
  background: #5b5eee;
  color: #ffffff;
}
nav {
  display: flex;
  align-items: center;
  gap: 12px;
}
nav b {
  flex: 1;
  font-size: 16px;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}
nav a {
  color: inherit;
}
main,
section,
form:not([hidden]),
dl {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
footer {
  padding-bottom: 28px;
  text-align: center;
}
section,
form {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}
h2,
label[for] {
  color: var(--muted);
  font-size: 10px;
  font-weight: 700;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

main svg {
  background: color-mix(in srgb, currentColor 10%, transparent);
  color: var(--tone);
}
.verdict {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 18px 8px 8px;
  text-align: center;
}
.verdict svg {
  width: 72px;
  height: 72px;
  padding: 18px;
  border-radius: 22px;
}
.verdict h1 {
  font-size: 20px;
  text-wrap: balance;
}
.verdict p {
  font-size: 14px;
}
code {
  color: var(--tone);
  font: inherit;
  font-weight: 900;
  letter-spacing: 1.5px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row svg,
.row img {
  flex: none;
  width: 48px;
  height: 48px;
  border-radius: 12px;
  object-fit: cover;
}
.row svg {
  padding: 12px;
}
.factory p {
  color: var(--tone);
  font-weight: 700;
}
#history {
  border-left: 5px solid var(--tone);
  border-radius: 16px;
}
#history[aria-busy] {
  --tone: var(--muted);
}
#history[aria-busy] .row div {
  visibility: hidden;
}
dl {
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
dt {
  color: var(--muted);
}
dd {
  font-weight: 700;
  text-align: right;
}

#code,
textarea {
  width: 100%;
  min-height: 56px;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-size: 16px;
  resize: none;
}
#code {
  font-weight: 700;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}
::placeholder {
  color: var(--muted);
}
#code[aria-invalid='true'] {
  border-color: var(--danger);
}
[aria-invalid='true'] + p,
output {
  color: var(--danger);
}
[role='radiogroup'] label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
[type='radio'] {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
button {
  min-height: 56px;
  border: 0;
  border-radius: 18px;
  background: #5b5eee;
  color: #ffffff;
  font: inherit;
  font-weight: 900;
  letter-spacing: 0.5px;
  text-transform: uppercase;
  cursor: pointer;
}
#report button {
  background: #e11d48;
}
output:empty {
  position: absolute;
}
output:only-child {
  color: var(--success);
  font-weight: 700;
  text-align: center;
}
