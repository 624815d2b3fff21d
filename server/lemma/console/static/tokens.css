/* The app's tokens (src/design/tokens.ts; an e2e test compares the colours) and Latin font subsets. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url(fonts/Inter-Regular.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url(fonts/Inter-SemiBold.woff2);
}
@font-face {
  font-family: Inter;
  font-weight: 800;
  font-display: swap;
  src: url(fonts/Inter-ExtraBold.woff2);
}
@font-face {
  font-family: 'JetBrains Mono';
  font-display: swap;
  src: url(fonts/JetBrainsMono-Regular.woff2);
}

:root {
  color-scheme: light dark;
  --background: #f6f8fa;
  --surface: #ffffff;
  --surface-raised: #eaf0f4;
  --border: #d5dee5;
  --text: #101418;
  --text-muted: #46545f;
  --text-subtle: #5b6974;
  --accent: #0369a1;
  --accent-container: #ddf0fb;
  --on-accent: #ffffff;
  --success: #047857;
  --success-container: #e1f3ec;
  --warning: #9a4a08;
  --warning-container: #fcf1e0;
  --danger: #b91c1c;
  --danger-container: #fcebeb;

  --radius-tile: 10px;
  --radius-control: 12px;
  --radius-panel: 14px;
  --touch-target: 44px;
  --font-body: Inter, system-ui, sans-serif;
  --font-code: 'JetBrains Mono', monospace;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #101418;
    --surface: #151c22;
    --surface-raised: #1d262e;
    --border: #26313a;
    --text: #f7fafc;
    --text-muted: #b8c4cc;
    --text-subtle: #8d9aa4;
    --accent: #7dd3fc;
    --accent-container: #16303f;
    --on-accent: #0a1117;
    --success: #34d399;
    --success-container: #12302a;
    --warning: #f59e0b;
    --warning-container: #2e2414;
    --danger: #f87171;
    --danger-container: #321c20;
  }
}
