html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}

.workbench {
  display: flex;
  flex: 1;
  gap: 28px;
  justify-content: center;
  align-items: flex-start;
  padding: 16px;
  overflow: auto;
  background: #cbd5e1;
  color: #0f172a;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.phone {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: 100%;
  border: 0;
  border-radius: 28px;
  background: #f5f3ef;
}
.simulator {
  width: 400px;
  max-height: 100%;
  overflow: auto;
  scrollbar-width: thin;
}
.simulator h1 {
  margin: 0 0 4px;
  font-size: 20px;
}
.simulator summary {
  padding: 7px 0;
  font-weight: 700;
  cursor: pointer;
  font-size: 11px;
  letter-spacing: 0.6px;
  text-transform: uppercase;
  color: #5b6b80;
}
.simulator p {
  margin: 0 0 8px;
  white-space: pre-line;
}
.simulator details {
  margin-bottom: 4px;
  padding: 0 12px;
  border-radius: 10px;
  background: #fff;
}
.simulator details[open] {
  padding-bottom: 12px;
}
.simulator .controls {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
}
.simulator button,
.simulator label,
.simulator input[type='text'] {
  padding: 6px 10px;
  border: 1px solid #e2e8f0;
  border-radius: 10px;
  background: #f8fafc;
  color: inherit;
  font: inherit;
}
.simulator button {
  font-weight: 600;
  cursor: pointer;
}
.simulator button:active {
  background: #e2e8f0;
}
.simulator form {
  display: flex;
  flex: 100%;
  gap: 6px;
}
.simulator input[type='text'] {
  flex: 1;
  min-width: 0;
}
.simulator input[type='checkbox'] {
  margin: 0 6px 0 0;
  vertical-align: middle;
  accent-color: #0f172a;
}
