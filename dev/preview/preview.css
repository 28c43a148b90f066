.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 0;
  background: #dfe1ec;
  font-family: Inter_400Regular, system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: clip;
  border: 10px solid #171c30;
  border-radius: 52px;
  background: #213ea7;
  /* A transform makes the phone, not the window, contain fixed-position content. */
  transform: translateZ(0);
}

/* A phone draws neither a focus outline on its inputs nor scrollbars. */
/* A multiline field grows with its text, as it does on a phone. */
.phone textarea {
  field-sizing: content;
}

.phone :is(input, textarea):focus {
  outline: none;
}

.phone * {
  scrollbar-width: none;
}

.status-bar,
.home-bar {
  position: absolute;
  z-index: 1;
  pointer-events: none;
}

.status-bar {
  inset: 17px 26px auto 34px;
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: #171c30;
  font:
    15px Inter_600SemiBold,
    sans-serif;
}

.status-bar-light {
  color: #fff;
}

.home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #7c869e;
}

.panel {
  box-sizing: border-box;
  width: 360px;
  height: min(864px, 100vh - 20px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
  color: #171c30;
  font-size: 14px;
  line-height: 20px;
}

.panel :is(h2, h3, strong, button) {
  font-family: Inter_600SemiBold, sans-serif;
  font-weight: normal;
}

.panel :is(h2, h3, p) {
  margin: 0;
}

.panel h3 {
  color: #555e74;
  font-size: 12px;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}

.panel section {
  display: grid;
  gap: 8px;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid #e2e6ef;
}

.panel button {
  min-height: 36px;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #eaeeff;
  color: #213ea7;
  font-size: 14px;
  text-align: left;
  cursor: pointer;
}

.panel button:hover {
  background: #d9e0ff;
}

.panel button:disabled {
  opacity: 0.5;
}

.panel :is(select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  width: 60%;
  height: 36px;
  padding: 0 8px;
  border: 1px solid #7c869e;
  border-radius: 10px;
  background: #fff;
  font: inherit;
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel-note {
  display: block;
  color: #555e74;
  font:
    12px/18px Inter_400Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

.panel-error {
  color: #a22532;
}

.panel-handle {
  display: none;
}

@media (max-width: 839px) {
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .panel {
    position: fixed;
    inset: 47px 0 0;
    width: auto;
    height: auto;
    border-radius: 20px 20px 0 0;
    box-shadow: 0 0 0 100px #0c102080;
  }

  /* It sits where the camera would be, clear of the app's own controls. */
  .panel-handle {
    position: fixed;
    top: 10px;
    left: calc(50% - 44px);
    z-index: 1;
    display: block;
    width: 88px;
    height: 28px;
    border: 0;
    border-radius: 14px;
    background: #000;
    color: #fff;
    font:
      12px Inter_600SemiBold,
      sans-serif;
    cursor: pointer;
  }
}
