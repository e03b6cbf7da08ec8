#dev-panel {
  font:
    14px system-ui,
    sans-serif;
  color-scheme: dark;
  color: #eee;
}
#dev-panel .handle {
  position: fixed;
  z-index: 11;
  top: 0;
  left: calc(50% - 28px);
  width: 56px;
  height: 16px;
  padding: 0;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: #333;
  color: #fff;
  font-size: 11px;
  cursor: pointer;
}
#dev-panel aside {
  position: fixed;
  z-index: 10;
  inset: 0 0 0 auto;
  box-sizing: border-box;
  width: min(420px, 100%);
  padding: 24px 12px;
  overflow: auto;
  background: #1c1f22;
}
#dev-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  border: 1px solid #555;
  border-radius: 8px;
}
#dev-panel fieldset :is(button, select, input) {
  min-height: 32px;
}
