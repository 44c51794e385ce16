@font-face {
  font-family: 'Bricolage Grotesque';
  font-display: swap;
  src: url('fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-display: swap;
  font-weight: 700;
  src: url('fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-display: swap;
  src: url('fonts/JetBrainsMono-Regular.ttf');
}

:root {
  --background: #eef2f0;
  --surface: #ffffff;
  --surface-muted: #e4eae7;
  --text: #18211d;
  --text-secondary: #5b6660;
  --primary: #087f57;
  --on-primary: #ffffff;
  --primary-text: #0a6f4d;
  --primary-soft: #e3f3ea;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121618;
    --surface: #1c2225;
    --surface-muted: #272f33;
    --text: #eef1f0;
    --text-secondary: #a3aca8;
    --primary: #3ecf97;
    --on-primary: #06251a;
    --primary-text: #5fd9a8;
    --primary-soft: #163528;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 1080px;
  min-height: 100dvh;
  margin: auto;
  padding: 24px 18px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 'Bricolage Grotesque', system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: clamp(2rem, 6vw, 3.75rem);
  letter-spacing: -0.03em;
  line-height: 1.1;
  text-wrap: balance;
}

footer {
  margin-top: auto;
  text-align: center;
}

.wordmark {
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.03em;
}

.accent {
  color: var(--primary);
}

.caption {
  color: var(--text-secondary);
  font: 0.75rem/1.35 'JetBrains Mono', ui-monospace, monospace;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 32px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-decoration: none;
}

.button:active {
  transform: scale(0.98);
}

:focus-visible {
  outline: 3px solid var(--primary-text);
  outline-offset: 3px;
}

.notice {
  display: grid;
  gap: 16px;
  width: min(100%, 420px);
  margin: auto auto 0;
  padding: 32px 24px;
  border-radius: 30px;
  background: var(--surface);
  box-shadow: 0 12px 32px rgb(0 0 0 / 6%);
  text-align: center;
}

.notice h1 {
  font-size: 1.625rem;
}

.notice p {
  color: var(--text-secondary);
}

.illustration {
  width: min(100%, 240px);
  margin: auto;
  fill: none;
  overflow: visible;
}

.illustration .slot {
  stroke: var(--text-secondary);
  stroke-dasharray: 4 4;
  opacity: 0.6;
}

.illustration .tile {
  fill: var(--primary-soft);
  stroke: #ffffff;
  stroke-width: 5;
  filter: drop-shadow(0 6px 8px rgb(0 0 0 / 16%));
}

.illustration .icon {
  stroke: var(--primary-text);
  stroke-linejoin: round;
  stroke-width: 1.9;
}
