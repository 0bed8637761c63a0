.push-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  width: auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #2b333d;
  box-shadow: 0 4px 16px #0005;
  color: white;
  font:
    14px/20px system-ui,
    sans-serif;
  text-align: start;
  cursor: pointer;
}
.push-banner span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
