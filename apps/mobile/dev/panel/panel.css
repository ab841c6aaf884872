#control-panel {
  --accent: #3dcb94;
  --background: #111312;
  --text: #eceeec;
  --text-muted: #a3a8a4;

  position: fixed;
  inset: 0 0 0 auto;
  z-index: 10000;
  color: var(--text);
  color-scheme: dark;
  font:
    13px/18px Inter-Regular,
    system-ui,
    sans-serif;
}

#control-panel aside {
  display: none;
  grid-template-columns: repeat(auto-fit, minmax(min(390px, 100%), 1fr));
  align-content: start;
  gap: 0 12px;
  box-sizing: border-box;
  width: min(440px, 90vw);
  height: 100%;
  padding: 16px 20px 6px;
  overflow-y: auto;
  background: var(--background);
}
#control-panel aside.open {
  display: grid;
}
#control-panel header {
  grid-column: 1 / -1;
  margin-bottom: 12px;
  color: var(--text-muted);
}
#control-panel h1 {
  display: inline;
  margin-right: 12px;
  color: var(--text);
  font:
    17px Inter-Bold,
    system-ui;
}
#control-panel section {
  display: grid;
  gap: 6px;
  margin-bottom: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  background: #1f2220;
}
#control-panel h2 {
  margin: 0 0 2px;
  font:
    13px Inter-Bold,
    system-ui;
}
#control-panel p {
  margin: 0;
  color: var(--text-muted);
}
#control-panel a {
  color: var(--accent);
}
#control-panel [role='alert'] {
  color: #ff7b76;
}

#control-panel .row {
  display: grid;
  grid-template-columns: 92px 1fr;
  align-items: baseline;
}
#control-panel .row > span {
  color: var(--text-muted);
}
#control-panel .row > div {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  overflow-wrap: anywhere;
}
#control-panel .row button {
  padding: 6px 9px;
  border: 0;
  border-radius: 7px;
  background: #363a37;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
#control-panel .row button:hover {
  filter: brightness(1.3);
}
#control-panel .row button:disabled {
  opacity: 0.4;
  pointer-events: none;
}
#control-panel .choice {
  border-radius: 7px;
  background: var(--background);
}
#control-panel .choice button {
  background: none;
}
#control-panel .choice button[aria-pressed='true'] {
  background: var(--accent);
  color: #06251a;
}

#control-panel .utterances {
  height: 90px;
  padding: 8px 10px;
  overflow-y: auto;
  border-radius: 7px;
  background: var(--background);
  color: var(--text-muted);
}
#control-panel .utterances p:first-child {
  color: var(--accent);
}

#control-panel .handle {
  position: absolute;
  top: 45%;
  right: 100%;
  width: 10px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: #8a8d8840;
  cursor: pointer;
}

/* In a wide window the page itself becomes the phone, so that modals stay inside the frame. */
@media (min-width: 900px) {
  html:has(#control-panel) {
    --panel-width: min(100vw - 460px, 980px);

    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: max(24px, 50vh - 422px) 0 0 calc((100vw - var(--panel-width) - 390px) / 2);
    background: #d9d7d0;
  }
  html:has(#control-panel) body {
    contain: paint;
    border-radius: 20px;
    box-shadow: 0 0 0 10px #191b1a;
  }
  #control-panel aside {
    display: grid;
    width: var(--panel-width);
  }
  #control-panel .handle {
    display: none;
  }
}
