#root {
  display: flex;
  height: 100%;
}

html {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#f2f2f7, #1c1c1e);
}

html.framed {
  display: flex;
  align-items: center;
  justify-content: center;
  padding-right: 284px;
  background: light-dark(#dcdce2, #0c0c0d);
}

/* The transform keeps dialogs, which are fixed to the body, inside the phone. */
html.framed body {
  flex: none;
  transform: translateZ(0);
  box-shadow: 0 0 0 6px #000;
  border-radius: 4px;
}

/* A phone's scroll bars take no room. */
body * {
  scrollbar-width: none;
}

.panel {
  position: fixed;
  top: 0;
  right: 0;
  z-index: 10000;
  max-height: 96vh;
  overflow: auto;
  font:
    13px system-ui,
    sans-serif;
}

.panel[open] {
  box-sizing: border-box;
  width: 260px;
  padding: 12px;
  border-radius: 12px;
  background: Canvas;
}

.framed .panel {
  top: 50%;
  right: auto;
  left: calc(100% + 24px);
  translate: 0 -50%;
}

.panel summary {
  cursor: pointer;
  font-weight: 600;
  white-space: nowrap;
}

html:not(.framed) .panel:not([open]) summary {
  width: 12px;
  overflow: hidden;
  color: GrayText;
}

.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin: 10px 0 0;
  padding: 4px 0 0;
  border: 0;
}

.panel p {
  margin: 10px 0 0;
}
