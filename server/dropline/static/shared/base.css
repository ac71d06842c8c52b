/* The app's tokens and the parts that the rider portal and the tracking page share. */
:root {
  color-scheme: light;
  --brand: #ff4700;
  --primary: #d93a00;
  --text: #1a1a1a;
  --muted: #5f6672;
  --background: #f8fafc;
  --surface: #ffffff;
  --border: #dde1e7;
  --divider: #eef1f5;
  --accent: #b83200;
  --accent-tint: #ffefe8;
  --success: #1d6b34;
  --danger: #b42318;
  --shadow: 0 4px 12px rgb(0 0 0 / 5%);
  --page-width: 480px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  background: var(--background);
  -webkit-text-size-adjust: 100%;
}

body {
  display: flex;
  flex-direction: column;
  max-width: var(--page-width);
  min-height: 100dvh;
  margin: 0 auto;
  color: var(--text);
  font:
    1rem/1.35 -apple-system,
    'Segoe UI',
    Roboto,
    Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2 {
  font-size: 1.5rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

strong {
  font-weight: 600;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.muted {
  color: var(--muted);
  font-size: 0.875rem;
}

.caption {
  color: var(--muted);
  font-size: 0.75rem;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.grow {
  flex: 1;
  min-width: 0;
}

[data-tone] {
  color: var(--tone);
  background: var(--tone-tint);
}

[data-tone='neutral'] {
  --tone: #475160;
  --tone-tint: var(--divider);
}

[data-tone='info'] {
  --tone: #1f55c4;
  --tone-tint: #e8f0fe;
}

[data-tone='progress'] {
  --tone: #6438b8;
  --tone-tint: #f1ebfd;
}

[data-tone='accent'] {
  --tone: var(--accent);
  --tone-tint: var(--accent-tint);
}

[data-tone='success'] {
  --tone: var(--success);
  --tone-tint: #e6f5ea;
}

[data-tone='danger'] {
  --tone: var(--danger);
  --tone-tint: #fdecea;
}

[data-tone='warning'] {
  --tone: #845400;
  --tone-tint: #fff4d6;
}

.chip,
.reference {
  padding: 5px 10px;
  border-radius: 10px;
  font-size: 0.75rem;
  font-weight: 600;
}

.reference {
  padding: 4px 9px;
  border: 1px dashed var(--brand);
  color: var(--accent);
}

.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  font-size: 0.875rem;
  font-weight: 700;
}

.disc.large {
  width: 104px;
  height: 104px;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  font-size: 0.875rem;
  font-weight: 600;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 0;
  border-radius: 999px;
  color: var(--surface);
  background: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
  transition:
    transform 120ms,
    opacity 120ms;
}

.button.secondary {
  color: var(--accent);
  background: var(--accent-tint);
}

.button:active {
  transform: scale(0.97);
}

.button:disabled {
  opacity: 0.45;
  cursor: default;
}

.notice {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 32px 24px 48px;
  text-align: center;
  text-wrap: balance;
}

.notice :is(h1, h2) {
  margin-top: 16px;
  font-size: 1.25rem;
}

.notice p {
  max-width: 300px;
}

.notice .button {
  min-width: 200px;
  margin-top: 16px;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
