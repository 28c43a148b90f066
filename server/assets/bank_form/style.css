/* The app's theme tokens. light-dark() is avoided, because older phones lack it. */
:root {
  color-scheme: light dark;
  --background: #f3f3f6;
  --surface: #ffffff;
  --text: #171c30;
  --text-secondary: #555e74;
  --primary: #213ea7;
  --on-primary: #ffffff;
  --primary-container: #eaeeff;
  --success: #176040;
  --success-container: #e7f4ea;
  --warning: #725000;
  --warning-container: #fdf3e0;
  --error: #a22532;
  --outline: #7c869e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c1020;
    --surface: #161b30;
    --text: #e8ebf5;
    --text-secondary: #aeb6cc;
    --primary: #9db1fa;
    --on-primary: #0c1020;
    --primary-container: #1f2a5c;
    --success: #6fd79b;
    --success-container: #12332a;
    --warning: #f6c36b;
    --warning-container: #382b12;
    --error: #ff8a94;
    --outline: #6f799c;
  }
}

@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url('/staff/assets/inter.woff2'); }
@font-face { font-family: 'DM Sans'; font-weight: 700; font-display: swap; src: url('/staff/assets/dm-sans-700.woff2'); }

* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
body { background: var(--background); color: var(--text); font: 1rem/1.4 Inter, system-ui, sans-serif; }
main, form { display: flex; flex-direction: column; gap: 14px; }
main { max-width: 460px; margin: 0 auto; padding: 20px 16px 32px; }
header { display: flex; align-items: center; gap: 10px; font: 700 1.25rem 'DM Sans', Inter, sans-serif; }
h1 { margin-top: 6px; font: 700 1.625rem/1.23 'DM Sans', Inter, sans-serif; }
p { color: var(--text-secondary); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

.field { display: block; padding: 8px 14px; border: 1px solid var(--outline); border-radius: 12px; background: var(--surface); }
.field span { color: var(--text-secondary); font-size: 0.75rem; font-weight: 500; }
.field input { width: 100%; padding: 0; border: 0; outline: 0; background: none; color: inherit; font: inherit; }
.field:focus-within { border-color: var(--primary); box-shadow: inset 0 0 0 1px var(--primary); }
.field:has([aria-invalid="true"]) { border-color: var(--error); box-shadow: inset 0 0 0 1px var(--error); }
.hint { margin: -8px 4px 0; font-size: 0.875rem; }
.invalid { color: var(--error); font-weight: 500; }

fieldset { display: flex; flex-wrap: wrap; gap: 10px; padding: 0; border: 0; }
legend { margin: 0 4px 6px; padding: 0; color: var(--text-secondary); font-size: 0.75rem; font-weight: 600; letter-spacing: 0.05em; text-transform: uppercase; }
fieldset label { display: flex; flex: 1; align-items: center; gap: 10px; min-height: 48px; padding: 0 14px; border: 1px solid var(--outline); border-radius: 12px; background: var(--surface); font-weight: 600; }
fieldset label:has(:checked) { border-color: var(--primary); background: var(--primary-container); }
fieldset input { flex: none; width: 20px; height: 20px; accent-color: var(--primary); }

button { min-height: 56px; margin-top: 4px; border: 0; border-radius: 16px; background: var(--primary); color: var(--on-primary); font: 600 1.0625rem Inter, system-ui, sans-serif; }
button:active, button:disabled { opacity: 0.85; }
.note { font-size: 0.875rem; text-align: center; }

.result { display: flex; flex-direction: column; align-items: center; gap: 10px; margin-top: 24px; padding: 36px 20px; border-radius: 20px; background: var(--surface); text-align: center; }
.result svg { width: 72px; height: 72px; padding: 18px; border-radius: 50%; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.result .saved { background: var(--success-container); color: var(--success); }
.result .expired { background: var(--warning-container); color: var(--warning); }
