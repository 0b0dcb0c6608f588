.simulator {
  display: flex;
  flex: 1;
  min-width: 0;
  max-height: 100vh;
  color: #f5f5f5;
  color-scheme: dark;
  font:
    12px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    sans-serif;
}
.backdrop {
  user-select: none;
}
.framed .backdrop {
  display: flex;
  flex: 1;
  overflow: auto;
  padding: 16px;
  background: #2e2e2e;
  cursor: grab;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: clip;
  background: #0a0a0a;
  cursor: default;
}
.framed .phone {
  margin: auto;
  border-radius: 8px;
  box-shadow:
    0 0 0 8px #000,
    0 0 0 10px #595959;
}
.framed .phone[data-dynamic-island='true'] {
  border-radius: 55px;
}
.app {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
  isolation: isolate;
}
.app input {
  outline: none;
}
.camera-image {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  pointer-events: none;
}

/* ::before is the Dynamic Island and ::after is the home bar. */
[data-dynamic-island='true']::before,
[data-dynamic-island='true']::after {
  content: '';
  position: absolute;
  z-index: 1;
  margin: auto;
  border-radius: 19px;
  pointer-events: none;
}
.phone::before {
  inset: 0 auto 0 11px;
  width: 37px;
  height: 126px;
  background: #000;
  box-shadow: 0 0 0 1px #1f1f1f;
}
.phone.landscape-left::before {
  inset: 0 11px 0 auto;
}
.phone.portrait::before {
  inset: 11px 0 auto;
  width: 126px;
  height: 37px;
}
.phone::after {
  inset: auto 0 8px;
  width: max(140px, 26%);
  height: 5px;
  background: #fffc;
}

.keyboard {
  display: grid;
  box-sizing: border-box;
  gap: 8px;
  height: 208px;
  padding: 8px 3px 24px;
  background: #2b2b2b;
  font-size: 22px;
}
.portrait .keyboard {
  height: 39.4%;
  padding: 48px 3px 12%;
}
.keyboard div {
  display: flex;
  gap: 6px;
  justify-content: center;
}
.keyboard span {
  display: grid;
  width: 8.5%;
  place-items: center;
  border-radius: 6px;
  background: #6b6b6b;
}
.keyboard span:only-child {
  width: 50%;
}

.alert {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
}
.alert > div {
  width: 270px;
  border-radius: 14px;
  background: #2c2c2c;
  font-size: 13px;
  overflow-wrap: anywhere;
  text-align: center;
}
.alert h2 {
  margin: 18px 16px 2px;
  font-size: 17px;
  font-weight: 600;
}
.alert p {
  margin: 0 16px 18px;
  white-space: pre-line;
}
.alert button {
  width: 100%;
  min-height: 44px;
  border: 0;
  border-top: 1px solid #454545;
  background: none;
  color: #409cff;
  font: inherit;
  font-size: 17px;
}
.alert button[data-destructive='true'] {
  color: #ff6961;
}
.alert button:last-child {
  font-weight: 600;
}

.panel {
  flex: none;
  width: 330px;
  overflow: auto;
  padding: 16px 16px 0;
  background: #1a1a1a;
}
.panel h1 {
  margin: 0;
  font-size: 15px;
}
.panel p,
.panel legend {
  padding: 0;
  color: #a3a3a3;
}
.panel .buttons {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  align-items: center;
  gap: 6px;
}
.panel button {
  padding: 6px 0;
  border: 0;
  border-radius: 7px;
  background: #333;
  font: inherit;
  cursor: pointer;
}
.panel button[aria-pressed='true'] {
  background: #ffd23f;
  color: #0a0a0a;
}
.panel fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 1px 3px;
  margin: 8px 0 0;
  padding: 2px 0 0;
  border: 0;
  accent-color: #ffd23f;
}
.panel input {
  margin: 0 6px 0 0;
  vertical-align: -2px;
}
.panel footer {
  position: sticky;
  bottom: 0;
  padding: 4px 0;
  background: inherit;
}
.panel footer p {
  margin: 4px 0;
  color: #ffd23f;
}
