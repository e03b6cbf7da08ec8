#dev-lock-prompt {
  width: 240px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  background: #1c1f22;
  color: #eee;
  color-scheme: dark;
  font:
    14px system-ui,
    sans-serif;
  text-align: center;
}
#dev-lock-prompt::backdrop {
  background: rgb(0 0 0 / 50%);
}
#dev-lock-prompt h2 {
  margin: 0;
  font-size: 17px;
}
#dev-lock-prompt form {
  display: flex;
  gap: 8px;
}
#dev-lock-prompt button {
  flex: 1;
  min-height: 44px;
  border: 0;
  border-radius: 8px;
  background: #3a3f44;
  font: inherit;
  cursor: pointer;
}
.dev-protected {
  filter: blur(40px);
}
