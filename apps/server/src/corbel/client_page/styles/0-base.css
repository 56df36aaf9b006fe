:root {
  --background: #fff;
  --foreground: #141414;
  --muted: #f4f4f2;
  --muted-foreground: #66665f;
  --border: #e6e6e2;
  --radius: 14px;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --foreground: #f7f7f5;
    --muted: #222221;
    --muted-foreground: #a3a39c;
    --border: #30302e;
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
  padding: 22vh 0 48px;
}
