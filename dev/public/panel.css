/* The phone frame and the control panel of a wide window. */
.preview-page {
  flex: 1;
  display: flex;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 0 32px;
  background: #151518;
  color: #f4f4f6;
  font:
    13px Inter_400Regular,
    sans-serif;
}

.phone {
  flex: none;
  overflow: clip;
  border-radius: 40px;
  box-shadow:
    0 0 0 9px #000,
    0 0 0 11px #3a3a41,
    0 24px 64px #000a;
}

.phone iframe {
  display: block;
  border: 0;
  transform-origin: top left;
}

.panel {
  flex: 0 1 560px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

.panel header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;
}

.panel h1 {
  flex: 1;
  margin: 0;
  font-size: 17px;
}

.panel h2 {
  margin: 0 0 6px;
  color: #9b9ba5;
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.panel .sections {
  columns: 260px;
  column-gap: 12px;
}

.panel section {
  margin-bottom: 12px;
  padding: 14px 14px 8px;
  border-radius: 12px;
  background: #1f1f24;
  break-inside: avoid;
}

.panel [data-testid='watch'] {
  margin: 12px auto;
}

.panel label {
  display: flex;
  height: 32px;
  align-items: center;
  justify-content: space-between;
}

.panel header button,
.panel select {
  height: 26px;
  padding: 0 10px;
  border: 0;
  border-radius: 7px;
  background: #33333a;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel select {
  width: 120px;
  padding: 0 4px;
}

.panel [role='switch'] {
  width: 34px;
  height: 20px;
  margin: 0;
  border-radius: 10px;
  appearance: none;
  background: radial-gradient(circle, #f4f4f6 7px, transparent 8px) left / 20px no-repeat #44444c;
  cursor: pointer;
  transition: background 0.15s;
}

.panel [role='switch']:checked {
  background-color: #ffb547;
  background-position: right;
}
