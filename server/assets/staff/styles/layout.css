.shell {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 20px 12px 12px;
  border-right: 1px solid var(--divider);
  background: var(--surface);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 8px;
  color: var(--text);
  font:
    700 1.125rem/1.1 'DM Sans',
    sans-serif;
}
.brand:hover {
  text-decoration: none;
}
.brand small {
  display: block;
  color: var(--text-secondary);
  font:
    400 0.75rem/1.4 Inter,
    sans-serif;
}
.sidebar nav {
  flex: 1;
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
}
.sidebar nav .label {
  padding: 14px 10px 4px;
  font-size: 0.6875rem;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 36px;
  padding: 0 10px;
  border-radius: 10px;
  color: var(--text-secondary);
  font-weight: 500;
  text-decoration: none;
}
.sidebar nav a:hover {
  background: var(--background);
  color: var(--text);
}
.sidebar nav a[aria-current] {
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-weight: 600;
}
.count {
  min-width: 22px;
  margin-left: auto;
  padding: 2px 7px;
  border-radius: 11px;
  background: var(--surface-variant);
  color: var(--text);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;
}
[aria-current] > .count {
  background: var(--primary);
  color: var(--on-primary);
}
.account {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 0 0 8px;
  border-top: 1px solid var(--divider);
}
.account strong {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1440px;
  margin: 0 auto;
  padding: 28px 32px 48px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 12px 24px;
  margin-bottom: 4px;
}
.page-header > :first-child {
  flex: 1 1 320px;
  min-width: 0;
}
.subtitle {
  margin-top: 4px;
  color: var(--text-secondary);
}
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 2px;
  margin: 0 0 6px -5px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.row.spread {
  justify-content: space-between;
}
.row.end {
  justify-content: flex-end;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 380px;
  align-items: start;
  gap: 16px;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 16px;
}

.entry {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 6fr);
  min-height: 100vh;
  background: var(--surface);
}
.entry-art {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 48px;
  overflow: hidden;
  background: var(--gradient);
  color: var(--on-gradient);
}
.entry-art .brand {
  padding: 0;
  color: inherit;
}
.entry-art .brand small,
.entry-art p {
  color: var(--on-gradient-secondary);
}
.entry-art p {
  position: relative;
  max-width: 24rem;
  font-size: 1rem;
}
.entry-art .tagline {
  max-width: none;
  margin-top: 12vh;
  color: inherit;
  font:
    700 2.5rem/1.12 'DM Sans',
    sans-serif;
}
.entry-art svg {
  position: absolute;
  right: 0;
  bottom: 0;
  width: 100%;
  max-height: 55%;
}
.entry main {
  align-self: center;
  justify-self: center;
  width: min(400px, 100%);
  padding: 32px 20px;
}
.entry main input,
.entry main .button {
  min-height: 48px;
  font-size: 1rem;
}

.error-page {
  display: grid;
  grid-template-columns: min(480px, 100%);
  place-content: center;
  gap: 24px;
  min-height: 100vh;
  padding: 20px 20px 12vh;
}
.error-page .brand {
  justify-self: center;
}
.error-page .empty-state {
  padding: 48px 32px 40px;
}
.error-page .button {
  margin-top: 18px;
}

@media (width < 1180px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 820px) {
  .shell,
  .entry {
    grid-template-columns: minmax(0, 1fr);
  }
  .shell {
    align-content: start;
  }
  .sidebar {
    position: static;
    height: auto;
  }
  .sidebar nav {
    display: flex;
    flex: none;
    overflow-x: auto;
    white-space: nowrap;
  }
  .sidebar nav .label,
  .entry-art {
    display: none;
  }
  .page {
    padding: 20px 16px;
  }
}
