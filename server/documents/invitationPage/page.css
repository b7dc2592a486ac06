body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 'Be Vietnam Pro',
    sans-serif;
}
main {
  display: grid;
  gap: 14px;
  max-width: 380px;
  margin: auto;
  padding: 40px 16px;
}
h1,
p {
  margin: 0;
  text-align: center;
}
h1 {
  font-size: 24px;
  font-weight: 900;
}
p {
  color: var(--muted);
}
section {
  display: grid;
  margin: 8px 0;
  padding: 20px;
  border: 1px solid #d4af37;
  border-radius: 24px;
  background: linear-gradient(135deg, #312e81, #1e1b4b 55%, #0f172a);
  color: #f1f5f9;
}
header {
  display: flex;
  justify-content: space-between;
  margin-bottom: 56px;
  font-size: 17px;
  font-weight: 700;
}
svg {
  width: 30px;
  fill: #d4af37;
}
small {
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 1px;
  text-transform: uppercase;
}
strong {
  color: #d4af37;
  font-size: 34px;
  font-weight: 900;
  letter-spacing: 5px;
  user-select: all;
}
a,
button {
  padding: 17px 12px;
  border: 1px solid var(--primary);
  border-radius: 18px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 900;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
  cursor: pointer;
}
a {
  border-color: #5b5eee;
  background: #5b5eee;
  color: #fff;
}
a:active,
button:active {
  opacity: 0.7;
}
