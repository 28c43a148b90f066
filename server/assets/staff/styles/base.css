@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter.woff2') format('woff2');
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  font-display: swap;
  src: url('dm-sans-700.woff2') format('woff2');
}
@font-face {
  font-family: 'DM Mono';
  font-weight: 500;
  font-display: swap;
  src: url('dm-mono-500.woff2') format('woff2');
}

/* The same values as the app's theme tokens. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f3f3f6, #0c1020);
  --surface: light-dark(#ffffff, #161b30);
  --surface-variant: light-dark(#eceef3, #222842);
  --text: light-dark(#171c30, #e8ebf5);
  --text-secondary: light-dark(#555e74, #aeb6cc);
  --text-tertiary: light-dark(#626b81, #929bb8);
  --primary: light-dark(#213ea7, #9db1fa);
  --primary-pressed: light-dark(#172d85, #829bf5);
  --on-primary: light-dark(#ffffff, #0c1020);
  --primary-container: light-dark(#eaeeff, #1f2a5c);
  --on-primary-container: light-dark(#213ea7, #c9d3ff);
  --accent: light-dark(#2f58ee, #829bf5);
  --gradient: linear-gradient(135deg, light-dark(#213ea7, #172d85), light-dark(#2f58ee, #2646be));
  --on-gradient: light-dark(#ffffff, #f8f8fb);
  --on-gradient-secondary: light-dark(#eaeeff, #c9d3ff);
  --success: light-dark(#176040, #6fd79b);
  --success-container: light-dark(#e7f4ea, #12332a);
  --warning: light-dark(#725000, #f6c36b);
  --warning-container: light-dark(#fdf3e0, #382b12);
  --error: light-dark(#a22532, #ff8a94);
  --error-container: light-dark(#fbe9eb, #3d1a26);
  --highlight: #f6c36b;
  --outline: light-dark(#7c869e, #6f799c);
  --divider: light-dark(#e2e6ef, #2a3350);
}

/* A tone sets the two colours that badges, banners and tiles read. */
.neutral {
  --tone: var(--text-secondary);
  --tone-container: var(--surface-variant);
}
.info {
  --tone: var(--on-primary-container);
  --tone-container: var(--primary-container);
}
.success {
  --tone: var(--success);
  --tone-container: var(--success-container);
}
.warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    400 0.875rem/1.43 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
dl,
dd,
ul,
ol,
figure {
  margin: 0;
}
h1 {
  font:
    700 1.625rem/1.23 'DM Sans',
    Inter,
    sans-serif;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}
h2 {
  font:
    700 1.0625rem/1.4 'DM Sans',
    Inter,
    sans-serif;
}
h3,
strong {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
a:hover,
p a {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
[hidden] {
  display: none !important;
}

.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: currentColor;
}
.mono,
code {
  font:
    500 1em 'DM Mono',
    ui-monospace,
    monospace;
}
.muted {
  color: var(--text-secondary);
  font-weight: 400;
}
.label {
  color: var(--text-tertiary);
  font:
    600 0.75rem/1.33 Inter,
    sans-serif;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.nowrap {
  white-space: nowrap;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.skip-link {
  position: fixed;
  z-index: 2;
  padding: 12px;
  background: var(--surface);
}
