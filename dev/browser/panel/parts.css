section {
  display: grid;
  gap: 10px;
  margin-bottom: 14px;
  padding: 16px 18px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

h2 {
  font: 13px/1.5 BeVietnamPro-ExtraBold;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

b {
  font-family: BeVietnamPro-Bold;
}

small {
  display: block;
  color: var(--muted);
  font-size: 12px;
}

time,
.message strong {
  font: 22px/1.4 BeVietnamPro-Black;
}

[role='alert'] {
  padding: 10px 14px;
  border-left: 4px solid;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 8%, var(--card));
  color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
}

.glyph {
  font: 18px/1 MaterialDesignIcons;
}

.button,
.tile,
.switch {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.button,
.badge,
.tile > .glyph {
  background: color-mix(in srgb, var(--primary) 10%, var(--card));
  color: var(--primary);
}

.button {
  justify-content: center;
  padding: 0 14px;
  font-family: BeVietnamPro-Bold;
  text-decoration: none;
  white-space: nowrap;
}

.field {
  flex: 3 1 150px;
  min-width: 0;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

.button.primary {
  background: var(--primaryFill);
  color: var(--onFill);
}

.button:hover {
  filter: brightness(0.95);
}

.button:disabled,
.button:active,
.tile:active {
  opacity: 0.6;
}

.tile {
  padding: 7px 8px;
  text-align: left;
}

.tile:hover {
  background: var(--background);
}

.tile > :first-child {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 11px;
}

.badge {
  flex: none;
  padding: 3px 8px;
  border-radius: 8px;
  font: 10px/1.5 BeVietnamPro-ExtraBold;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}

.empty,
.message {
  margin: 2px 8px;
  padding: 10px 14px;
  border-radius: 14px;
  background: var(--background);
}

.empty {
  padding: 34px 20px;
  color: var(--muted);
  text-align: center;
}

.message strong {
  color: var(--primary);
  user-select: all;
}

.message p {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.parcel .heading {
  display: flex;
  align-items: center;
  gap: 8px;
}

.parcel small button {
  padding: 4px 0;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  text-decoration: underline;
  cursor: pointer;
}

.parcel .buttons:not(:empty) {
  margin: 4px 0;
}

.switch input {
  flex: none;
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  background: radial-gradient(circle, var(--card) 9.5px, transparent 10.5px) left / 26px no-repeat
    var(--muted);
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;
}

.switch input:checked {
  background-color: var(--dangerFill);
  background-position: right;
}
