@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('/static/fonts/inter-400.woff2') format('woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('/static/fonts/inter-600.woff2') format('woff2');
}
@font-face {
  font-family: 'Source Serif 4';
  font-weight: 600;
  font-display: swap;
  src: url('/static/fonts/source-serif-600.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #f7f2e7;
  --surface: #fffdf8;
  --border: #e4dcc9;
  --text: #1d1b33;
  --text-muted: #625f73;
  --primary: #2b2a6b;
  --on-primary: #fffdf8;
  --primary-tint: #e7e5f3;
  --serif: 'Source Serif 4', Georgia, serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #14131f;
    --surface: #1f1e2e;
    --border: #2f2e42;
    --text: #f3eee2;
    --text-muted: #a7a4b8;
    --primary: #b4b2f5;
    --on-primary: #14131f;
    --primary-tint: #2b2a4f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 36rem;
  margin: 0 auto;
  padding: clamp(20px, 5vw, 56px) 16px 32px;
  background: var(--background);
  color: var(--text);
  font: 400 1rem/1.375 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: grid;
  gap: 12px;
}
h2 {
  font: 600 1.25rem/1.3 var(--serif);
}
a {
  color: var(--primary);
  font-weight: 600;
}
a:hover {
  opacity: 0.9;
}
a:active {
  opacity: 0.7;
}
a:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 3px;
}

.site-header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 20px;
  font: 600 1.5rem/1.25 var(--serif);
}
.site-footer {
  margin-top: 24px;
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
  text-wrap: balance;
}
.site-footer a {
  display: inline-block;
  padding: 14px;
}
.secondary-text {
  color: var(--text-muted);
  font-size: 0.875rem;
  line-height: 1.43;
}
.surface {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.summary-card {
  padding: 24px;
  border-radius: 20px;
  background: linear-gradient(145deg, #33327d, #1e1d4f);
  box-shadow: 0 8px 20px #1e1d4f2e;
  color: #fffdf8;
}
.summary-card h1 {
  font: 600 clamp(1.5rem, 7.2vw, 2.125rem) / 1.2 var(--serif);
}
.summary-card h1 span {
  display: block;
  text-wrap: balance;
}
.summary-card .overline {
  margin-bottom: 10px;
  color: #bdbbe0;
  font: 600 0.75rem/1.33 Inter, system-ui, sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.summary-card svg {
  display: block;
  margin-top: 24px;
}
.summary-card p {
  margin-top: 16px;
  color: #bdbbe0;
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 8px 16px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  text-align: center;
  text-decoration: none;
}
.store-links {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 4px;
}
.store-links .button {
  flex: 1 1 8rem;
  background: var(--primary-tint);
  color: var(--primary);
}

.features li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
}
.features li + li {
  border-top: 1px solid var(--border);
}
.features svg {
  flex: none;
  width: 40px;
  height: 40px;
  padding: 9px;
  border-radius: 12px;
  background: var(--primary-tint);
  fill: none;
  stroke: var(--primary);
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.policy-header {
  padding: 8px 0;
}
.policy-header h1 {
  font: 600 2.125rem/1.18 var(--serif);
}
.policy-section + .policy-section {
  margin-top: 20px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
}
.policy-header p,
.policy-section p {
  margin-top: 8px;
  line-height: 1.5;
}
