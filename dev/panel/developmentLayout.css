.development-layout,
.development-layout > main {
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}
.development-layout.wide {
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #cbd2e0;
}
.development-layout.wide > * {
  flex: none;
  box-sizing: border-box;
  height: min(844px, 100% - 32px);
  border-radius: 24px;
}
.development-layout.wide > main {
  width: 390px;
  box-shadow: 0 12px 40px #10182833;
}
.development-layout aside {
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
.development-layout aside h2 {
  margin: 20px 0 6px;
  color: #526076;
  font-size: 12px;
  text-transform: uppercase;
}
.development-layout aside p,
.development-layout aside label {
  display: block;
  margin: 6px 0;
  white-space: pre-line;
}
.development-layout aside button {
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

/*
 * A covered screen keeps its layout on a phone. In a browser, react-native-screens gives it display: none, so a list
 * would measure its rows as empty and lose its scroll position.
 */
#root div[style*='display: none'] {
  display: flex !important;
}

#root div[style*='display: none'],
#root div[style*='display: none'] * {
  visibility: hidden !important;
}

/*
 * A browser anchors the scroll position on any visible element. On a list's empty footer, each appended row would
 * move the position along, to the end of the list.
 */
#root div:empty {
  overflow-anchor: none;
}
