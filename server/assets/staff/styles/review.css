.viewer {
  display: flex;
  flex-direction: column;
  gap: 20px;
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface-variant);
}
.viewer section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  scroll-margin-top: 60px;
}
.viewer .tabs {
  position: sticky;
  top: 12px;
  align-self: center;
  margin-bottom: -8px;
}
.viewer img {
  width: 100%;
  height: auto;
  border-radius: 6px;
  background: #fff;
  box-shadow: 0 1px 4px rgb(12 16 32 / 18%);
}

/* The figures and the decision stay in view while the pages scroll. */
.review-panel {
  position: sticky;
  top: 16px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  border-radius: 16px;
}
.review-panel .amount {
  font-size: 2rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
.decision {
  display: grid;
  grid-template-columns: 1fr 2fr;
  gap: 8px;
}
.decision > .button,
.decision > form > .button {
  width: 100%;
  min-height: 48px;
}

@media (width < 1180px) {
  .review-panel {
    position: static;
    order: -1;
    max-height: none;
  }
}
