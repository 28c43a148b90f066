.card {
  display: flex;
  flex-direction: column;
  gap: 14px;
  min-width: 0;
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

.stat {
  gap: 4px;
}
.stat strong {
  font-size: 1.625rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.25;
  letter-spacing: -0.02em;
}
.stat.hero {
  padding: 21px;
  border: 0;
  background: var(--gradient);
  color: var(--on-gradient);
}
.stat.hero .label,
.stat.hero .muted {
  color: var(--on-gradient-secondary);
}

/* A table runs to the edges of its card. */
.table {
  position: relative;
  margin: 0 -20px;
  overflow-x: auto;
}
.table:first-child {
  margin-top: -16px;
}
.table:last-child {
  margin-bottom: -20px;
  border-radius: 0 0 16px 16px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px 10px;
  text-align: left;
}
th:first-child,
td:first-child {
  padding-left: 20px;
}
th:last-child,
td:last-child {
  padding-right: 20px;
}
thead th {
  color: var(--text-tertiary);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
  white-space: nowrap;
}
tbody tr,
tfoot tr {
  position: relative;
  border-top: 1px solid var(--divider);
}
tfoot {
  font-weight: 600;
}
td small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
td .badge + small {
  margin-top: 3px;
}
td > .button:not(:first-child) {
  margin-left: 4px;
}
.wide {
  width: 100%;
}
.number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
tr:has(.row-link):hover {
  background: var(--background);
}
.row-link {
  color: var(--text);
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
.row-link:hover {
  text-decoration: none;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--tone-container);
  color: var(--tone);
  font:
    600 0.75rem/1.5 Inter,
    sans-serif;
  letter-spacing: 0;
  vertical-align: middle;
  white-space: nowrap;
}
/* On the page's background, a tone's container color alone does not show. */
.page-header .badge {
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--tone) 25%, transparent);
}
.badge::before {
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentColor;
  content: '';
}

.tile,
.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 10px;
  background: var(--tone-container);
  color: var(--tone);
  font-weight: 600;
}
.avatar {
  border-radius: 50%;
  background: var(--highlight);
  color: #171c30;
  font-size: 0.75rem;
}
.media {
  display: flex;
  align-items: center;
  gap: 12px;
}
.media > div {
  min-width: 0;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tone-container);
  color: var(--tone);
}
.banner > div {
  flex: 1;
  min-width: 0;
  text-wrap: pretty;
}
.banner a {
  color: inherit;
  text-decoration: underline;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: 48px 16px;
  text-align: center;
}
.empty-state .tile {
  width: 64px;
  height: 64px;
  margin-bottom: 18px;
  border-radius: 20px;
  box-shadow: 0 0 0 10px color-mix(in srgb, var(--tone-container) 45%, transparent);
}
.empty-state .icon {
  width: 30px;
  height: 30px;
}
.empty-state p {
  max-width: 28rem;
  text-wrap: balance;
  color: var(--text-secondary);
}

.facts {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.facts > div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 24px;
}
.facts dt {
  flex: none;
  max-width: 60%;
  color: var(--text-secondary);
}
.facts dd {
  min-width: 0;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
  text-align: right;
}
/* In a wide card, a line leads the eye from the label to its value. */
.facts.ruled > div + div,
.facts .total {
  padding-top: 8px;
  border-top: 1px solid var(--divider);
}
.facts .total {
  font-size: 1rem;
}
.facts .total > * {
  color: var(--text);
  font-weight: 600;
}

.aging {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.aging .stat {
  flex: 1 1 240px;
  justify-content: center;
}
.aging dl {
  display: grid;
  flex: 3 1 360px;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 10px 20px;
}
.aging dt {
  color: var(--text-secondary);
}
.aging svg {
  display: block;
  width: 100%;
  height: 10px;
  border-radius: 5px;
  background: var(--surface-variant);
  fill: var(--accent);
}
.aging svg.late {
  fill: var(--error);
}

.tabs {
  display: inline-flex;
  flex-wrap: wrap;
  align-self: flex-start;
  gap: 2px;
  padding: 3px;
  border: 1px solid var(--divider);
  border-radius: 21px;
  background: var(--surface);
}
.tabs a {
  padding: 7px 16px;
  border-radius: 17px;
  color: var(--text-secondary);
  text-decoration: none;
}
.tabs a:hover {
  color: var(--text);
}
.tabs a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}

.timeline {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 0;
  list-style: none;
}
.timeline li {
  position: relative;
  padding-left: 20px;
}
.timeline li::before {
  position: absolute;
  top: 6px;
  left: 0;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--accent);
  content: '';
}
.timeline li:not(:last-child)::after {
  position: absolute;
  top: 18px;
  bottom: -14px;
  left: 3px;
  width: 2px;
  background: var(--divider);
  content: '';
}

.import-kind > div {
  flex: 1;
}
