.stage {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  background: #e9e2d8;
  color: #1f2933;
  font:
    15px/1.45 system-ui,
    sans-serif;
}
.stage iframe {
  flex: none;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #1f2933;
  border-radius: 36px;
  background: #fff9f0;
}
.stage aside {
  display: grid;
  gap: 10px;
  width: 340px;
  max-height: 100%;
  overflow: auto;
}
.stage h1 {
  font-size: 22px;
  font-weight: 700;
}
.stage h2 {
  margin-top: 14px;
  font-weight: 700;
}
.stage p {
  color: #515865;
}
.stage a,
.stage small,
.stage [role='alert'] {
  color: #a5311f;
  font-weight: 600;
}
.stage button,
.stage article {
  padding: 10px 14px;
  border-radius: 12px;
  background: white;
}
.stage button:hover {
  background: #fff2e1;
}
.stage .accounts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
