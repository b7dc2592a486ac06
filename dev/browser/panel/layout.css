* {
  box-sizing: border-box;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    13px/1.45 BeVietnamPro-Regular,
    sans-serif;
  font-synthesis: none;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font: 22px/1.3 BeVietnamPro-Black;
}

.desk {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 28px;
  padding: 18px 24px;
  overflow: auto;
}

.phone {
  position: sticky;
  top: 0;
  padding: 10px;
  border-radius: 36px;
  background: #020617;
  box-shadow:
    0 0 0 2px #475569,
    0 18px 40px #0f172a40;
}

.phone iframe {
  display: block;
  width: min(390px, 100vw - 44px);
  height: clamp(568px, 100vh - 56px, 844px);
  border: 0;
  border-radius: 26px;
}

main {
  flex: 1;
  min-width: 0;
  max-width: 860px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
  margin: 4px 0 16px;
}

header .grow {
  flex-basis: 160px;
}

header img {
  width: 46px;
}

header + [role='alert'] {
  margin-bottom: 14px;
}

.sections {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  column-gap: 14px;
}

.grow {
  flex: 1 1 auto;
  min-width: 0;
  overflow-wrap: anywhere;
}

.pairs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 2px;
  margin: 0 -8px;
}

.list {
  display: grid;
  gap: 2px;
  max-height: 232px;
  margin: 0 -8px;
  overflow: auto;
}

.list.tall {
  max-height: 490px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.buttons .button {
  flex: auto;
  padding: 0 6px;
}

@media (max-width: 820px) {
  .desk {
    flex-direction: column;
    justify-content: flex-start;
    align-items: center;
    padding: 12px;
  }

  .phone {
    position: static;
  }

  main {
    width: 100%;
  }
}
