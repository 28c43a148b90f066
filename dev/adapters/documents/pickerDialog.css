.picker-dialog {
  position: absolute;
  inset: 0;
  z-index: 2;
  display: grid;
  align-content: end;
  gap: 12px;
  padding: 24px 24px 44px;
  background: #0c1020;
  color: #aeb6cc;
  text-align: center;
}

.picker-dialog h2 {
  margin: 0;
  color: #fff;
  font: 22px Inter_600SemiBold;
}

.picker-dialog p {
  margin: 0 0 12px;
  line-height: 22px;
}

.picker-dialog :is(button, label) {
  position: relative;
  padding: 16px;
  border: 0;
  border-radius: 14px;
  background: #eaeeff;
  color: #213ea7;
  font: 16px/22px Inter_600SemiBold;
  cursor: pointer;
}

.picker-dialog button:disabled {
  opacity: 0.5;
}

.picker-dialog :is(label, button.picker-cancel) {
  background: #222842;
  color: #fff;
}

.picker-dialog label:focus-within {
  outline: 2px solid #fff;
}

.picker-dialog input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
