/* Unlike the app on purpose: this is another company's page. */
body {
  background: #f0fdfa;
  color: #134e4a;
  font:
    14px/1.4 BeVietnamPro-Regular,
    sans-serif;
  font-synthesis: none;
  text-align: center;
}

main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 12px;
  box-sizing: border-box;
  width: min(100%, 420px);
  margin: 0 auto;
  padding: 20px 16px;
  overflow: auto;
}

h1,
h2,
p {
  margin: 0;
}

h1,
h2 {
  font: 17px/1.4 BeVietnamPro-ExtraBold;
}

section {
  padding: 20px 8px;
  border-radius: 12px;
  background: #ffffff;
  box-shadow: 0 1px 4px #134e4a33;
}

strong {
  font: 28px/1.4 BeVietnamPro-Black;
}

button,
a {
  padding: 14px;
  border-radius: 26px;
  color: #0f766e;
  font: 15px/1.4 BeVietnamPro-Bold;
  cursor: pointer;
}

button {
  border: 1px solid #0f766e;
  background: none;
}

button.paid {
  background: #0f766e;
  color: #ffffff;
}

button:disabled {
  opacity: 0.5;
}
