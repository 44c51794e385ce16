body {
  margin: 0;
  background: #cfd6d1;
  color: #18211d;
  font:
    13px/1.5 system-ui,
    sans-serif;
}

main {
  box-sizing: border-box;
  display: flex;
  gap: 32px;
  height: 100vh;
  padding: 16px;
  align-items: center;
  justify-content: center;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 44px;
  background: white;
  box-shadow: 0 0 0 6px #18211d;
}

aside {
  box-sizing: border-box;
  width: 320px;
  height: min(844px, 100%);
  padding: 0 16px 16px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  border-radius: 12px;
  background: white;
}

h2 {
  margin: 16px 0 4px;
  font-size: 13px;
}

label {
  display: grid;
  grid-template-columns: 110px minmax(0, 1fr);
  margin: 4px 0;
}

p {
  margin: 2px 0;
  color: #5b6660;
}

button {
  margin: 2px 4px 2px 0;
  text-align: left;
}
