body {
  display: grid;
  place-content: center;
  gap: 12px;
  min-height: 90vh;
  margin: 0 24px;
  background: var(--background);
  color: var(--text);
  font-family: 'Be Vietnam Pro', sans-serif;
  text-align: center;
}

h1 {
  font-size: 20px;
}

a {
  padding: 18px 24px;
  border-radius: 18px;
  background: #5b5eee;
  color: #fff;
  font-weight: 900;
  text-decoration: none;
  text-transform: uppercase;
}
