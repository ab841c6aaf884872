#control-panel {
  position: fixed;
  inset: 0 0 0 auto;
  z-index: 10000;
  color: #eceeec;
  color-scheme: dark;
  font:
    13px/1.4 Inter-Regular,
    system-ui,
    sans-serif;
}

#control-panel aside {
  display: none;
  box-sizing: border-box;
  width: min(360px, 90vw);
  height: 100%;
  padding: 16px 20px;
  overflow-y: auto;
  background: #1f2220;
}
#control-panel aside.open {
  display: block;
}
#control-panel h1 {
  margin: 0;
  font:
    17px Inter-Bold,
    system-ui;
}
#control-panel h2 {
  margin: 18px 0 4px;
  color: #a3a8a4;
  font:
    11px Inter-Bold,
    system-ui;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
#control-panel p,
#control-panel ol {
  margin: 6px 0;
  color: #a3a8a4;
}
#control-panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin: 6px 0;
}
#control-panel .row > span {
  min-width: 64px;
}
#control-panel .row button {
  padding: 5px 11px;
  border: 1px solid #70756f;
  border-radius: 99px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
#control-panel .row button[aria-pressed='true'] {
  border-color: #3dcb94;
  background: #16382b;
  color: #3dcb94;
}
#control-panel [role='alert'] {
  color: #ff7b76;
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
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: max(24px, 50vh - 422px) 0 0 calc(50vw - 375px);
    background: #d9d7d0;
  }
  html:has(#control-panel) body {
    contain: paint;
    border-radius: 20px;
    box-shadow: 0 0 0 10px #191b1a;
  }
  #control-panel aside {
    display: block;
  }
  #control-panel .handle {
    display: none;
  }
}
