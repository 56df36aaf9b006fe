:root {
  --background: #fff;
  --foreground: #141414;
  --muted: #f4f4f2;
  --muted-foreground: #66665f;
  --border: #e6e6e2;
  --success: #166534;
  --success-surface: #e3f3e8;
  --warning: #8a4b08;
  --warning-surface: #fdf0d9;
  --destructive: #b42318;
  --destructive-surface: #fde9e7;
  --radius: 14px;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --foreground: #f7f7f5;
    --muted: #222221;
    --muted-foreground: #a3a39c;
    --border: #30302e;
    --success: #6fd697;
    --success-surface: #15301f;
    --warning: #f5bc62;
    --warning-surface: #382a10;
    --destructive: #ff948a;
    --destructive-surface: #3d1a17;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.45 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}
h1 {
  font-size: clamp(2.125rem, 5vw, 3.5rem);
  line-height: 1.1;
  letter-spacing: -0.03em;
}
h2,
.subpage-title,
.notice h1 {
  font-size: 1.375rem;
  line-height: 1.25;
  letter-spacing: -0.015em;
}
h3 {
  font-size: 1rem;
  font-weight: 600;
}
p {
  text-wrap: pretty;
}
a {
  color: inherit;
}
img {
  display: block;
  max-width: 100%;
}
:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}
[id] {
  scroll-margin-top: 20px;
}
.muted {
  color: var(--muted-foreground);
}
.user-text {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.icon,
.line-drawing {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon {
  width: 20px;
  height: 20px;
  stroke-width: 2;
}
.line-drawing {
  width: 180px;
  margin-bottom: 16px;
  stroke-width: 1.5;
}
.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 0;
  border-radius: 26px;
  background: var(--muted);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  opacity: 0.85;
}
:is(a, button, summary):active {
  opacity: 0.7;
}
.button-primary {
  background: var(--foreground);
  color: var(--background);
}
.button-row {
  display: flex;
  gap: 8px;
}
.button-row > * {
  flex: 1;
}
.notice {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  text-align: center;
}
.notice p {
  max-width: 26rem;
  text-wrap: balance;
}
.notice .button {
  margin-top: 16px;
}
.notice-card {
  padding: 48px 24px;
  border-radius: var(--radius);
  background: var(--muted);
}
.notice-page {
  padding: clamp(64px, 25vw, 176px) 0 48px;
}
.small {
  font-size: 0.875rem;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-block: 12px;
  border-bottom: 1px solid var(--border);
  break-inside: avoid;
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--muted);
  color: var(--muted-foreground);
  font-size: 0.75rem;
  font-weight: 600;
  print-color-adjust: exact;
}
.badge .icon {
  width: 13px;
  height: 13px;
}
.badge-solid {
  background: var(--foreground);
  color: var(--background);
}
.badge-success {
  background: var(--success-surface);
  color: var(--success);
}
.badge-warning {
  background: var(--warning-surface);
  color: var(--warning);
}
.badge-destructive {
  background: var(--destructive-surface);
  color: var(--destructive);
}
progress {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--border);
  appearance: none;
  print-color-adjust: exact;
}
progress::-webkit-progress-bar {
  background: var(--border);
}
progress::-webkit-progress-value {
  background: var(--foreground);
}
progress::-moz-progress-bar {
  background: var(--foreground);
}
