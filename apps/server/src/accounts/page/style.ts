/** The app's colours and shapes, for a page that loads nothing else. */
export const STYLE = `
:root {
  color-scheme: light dark;
  --page: #ffffff; --raised: #f3f4f6; --divider: #e5e7eb; --border: #6b7280;
  --text: #111827; --muted: #5f6673; --accent: #1264a3; --on-accent: #ffffff; --error: #b91c1c; --error-fill: #fef2f2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #1a1d21; --raised: #2c2f33; --divider: #374151;
    --text: #e5e7eb; --muted: #a3aab5; --accent: #5fb0ee; --on-accent: #0d0f12; --error: #fca5a5; --error-fill: #450a0a;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 32px;
  background: var(--page); color: var(--text);
  font: 16px/1.4 system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
}
main, form { display: grid; gap: 16px; width: 100%; max-width: 360px; grid-template-columns: minmax(0, 1fr); }
header { display: grid; gap: 8px; justify-items: center; margin-bottom: 8px; text-align: center; overflow-wrap: anywhere; }
header svg { width: 64px; height: 64px; margin-bottom: 8px; border-radius: 15px; background: #1264a3; color: #fff; }
h1 { font-size: 1.75rem; line-height: 1.2; }
p, small { color: var(--muted); }
.field { display: grid; gap: 4px; }
.field label { font-size: 0.875rem; font-weight: 600; }
.field input {
  width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--border); border-radius: 8px;
  background: var(--page); color: inherit; font: inherit;
}
.field input[aria-invalid="true"] { border-color: var(--error); }
.field small[role="alert"] { color: var(--error); }
.choice { display: flex; gap: 12px; align-items: center; min-height: 44px; }
.choice input { flex: none; width: 20px; height: 20px; accent-color: var(--accent); }
button, a {
  display: grid; place-items: center; min-height: 48px; padding: 0 16px; border: 0; border-radius: 10px;
  background: none; color: var(--accent); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.filled { background: var(--accent); color: var(--on-accent); }
.outlined { border: 1px solid var(--border); }
button:active, a:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
p[role="alert"] {
  padding: 12px; border: 1px solid var(--error); border-radius: 8px;
  background: var(--error-fill); color: var(--error); font-size: 0.875rem; overflow-wrap: anywhere;
}
.rule { padding-top: 16px; border-top: 1px solid var(--divider); font-size: 0.875rem; text-align: center; }
ul {
  padding: 16px; border-radius: 14px; background: var(--raised); list-style: none; text-align: center;
  font: 1rem/1.9 ui-monospace, Menlo, Consolas, monospace; user-select: all;
}
`;
