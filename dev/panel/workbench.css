.workbench,
.workbench > main {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}
.workbench.wide {
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #cbd2e0;
}
.workbench.wide > * {
  flex: none;
  box-sizing: border-box;
  height: min(844px, 100% - 32px);
  border-radius: 24px;
}
.workbench.wide > main {
  width: 390px;
  box-shadow: 0 12px 40px #10182833;
}
.workbench aside {
  width: 360px;
  padding: 8px 24px;
  overflow: auto;
  background: white;
  color: #101828;
  font:
    14px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.workbench aside h2 {
  margin: 20px 0 6px;
  color: #526076;
  font-size: 12px;
  text-transform: uppercase;
}
.workbench aside p,
.workbench aside label {
  display: block;
  margin: 6px 0;
  white-space: pre-line;
}
.workbench aside button {
  margin: 0 6px 6px 0;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: #e9eefb;
  color: #1f3d8f;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
