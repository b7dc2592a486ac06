* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 520px;
  min-height: 100dvh;
  margin: auto;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
header b,
.price,
.button,
.shelf b,
.message b,
.pass {
  font-family: 'Be Vietnam Pro', sans-serif;
  font-weight: 900;
}
a {
  color: var(--primary);
}
a:active,
button:active {
  opacity: 0.7;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
}
header svg {
  width: 32px;
}
header span {
  flex: 1;
  color: var(--muted);
  font-size: 12px;
  text-align: right;
}
main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 12px;
  padding: 0 16px 16px;
}
h1 {
  font-size: 19px;
  line-height: 1.3;
}
h2 {
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}
section {
  display: grid;
  gap: 6px;
}
small,
.muted,
details,
.message p {
  color: var(--muted);
}
.card {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  color: inherit;
  text-decoration: none;
}
.gallery {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}
.gallery img {
  flex: none;
  width: 88%;
  aspect-ratio: 1;
  border-radius: 20px;
  background: var(--card);
  object-fit: contain;
  scroll-snap-align: center;
}
.gallery :only-child {
  width: 100%;
}
.price {
  color: var(--primary);
  font-size: 30px;
  line-height: 1.2;
}
.price small {
  font-size: 14px;
}
.member {
  color: var(--gold);
  font-weight: 700;
}
.out {
  color: var(--danger);
  font-weight: 700;
}
.text {
  white-space: pre-line;
}
ul {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 0;
  list-style: none;
}
li {
  padding: 5px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.maker {
  display: flex;
  align-items: center;
  gap: 12px;
}
.maker span {
  display: grid;
  flex: 1;
}
.maker i {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 14px;
  background: var(--background);
}
.maker svg {
  width: 55%;
  fill: var(--primary);
}
.large i {
  width: 72px;
}
.maker img,
.shelf img,
.shelf i {
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
}
.shelf {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.shelf a {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  padding: 0;
}
.shelf span {
  flex: 1;
  padding: 8px 12px 2px;
  font-size: 14px;
}
.shelf b {
  padding: 0 12px 10px;
  color: var(--primary);
}
.message {
  display: grid;
  gap: 8px;
  padding: 32px 0 12px;
  text-align: center;
}
.message b {
  color: var(--primary);
  font-size: 72px;
}
.pass {
  gap: 0;
  padding: 20px;
  border: 1px solid #d4af37;
  border-radius: 24px;
  background: linear-gradient(135deg, #312e81, #1e1b4b 55%, #0f172a);
  color: #f1f5f9;
}
.pass p {
  display: flex;
  justify-content: space-between;
  margin-bottom: 56px;
}
.pass svg {
  width: 30px;
  fill: #d4af37;
}
.pass small {
  color: inherit;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.pass strong {
  color: #d4af37;
  font-size: 34px;
  letter-spacing: 5px;
  user-select: all;
}
summary {
  padding: 11px 0;
  cursor: pointer;
}
footer {
  position: sticky;
  bottom: 0;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  background: var(--background);
}
.button {
  display: block;
  padding: 16px 12px;
  border: 1px solid var(--primary);
  border-radius: 18px;
  background: none;
  color: var(--primary);
  font-size: 15px;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
  cursor: pointer;
}
#open {
  border-color: #5b5eee;
  background: #5b5eee;
  color: #fff;
}
.stores {
  margin-bottom: -10px;
  color: var(--muted);
  font-size: 14px;
  text-align: center;
}
.stores a {
  display: inline-block;
  padding: 12px 0 12px 12px;
  font-weight: 700;
}
.shelf i {
  display: grid;
  place-items: center;
  background: var(--background);
}
.shelf svg {
  width: 30%;
  fill: var(--muted);
}
