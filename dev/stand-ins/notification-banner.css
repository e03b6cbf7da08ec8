#dev-notification {
  position: fixed;
  z-index: 12;
  inset: 20px 8px auto;
  display: flex;
  max-width: 420px;
  margin: auto;
  border-radius: 16px;
  background: #33383d;
  box-shadow: 0 6px 20px rgb(0 0 0 / 35%);
}
#dev-notification button {
  flex: none;
  padding: 12px 16px;
  border: 0;
  background: none;
  color: #fff;
  font:
    15px system-ui,
    sans-serif;
  cursor: pointer;
}
#dev-notification button:first-child {
  flex: 1;
  text-align: left;
}
#dev-notification strong {
  display: block;
}
