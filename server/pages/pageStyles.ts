/** The look of constants/theme.ts for pages that a node serves. It refers to no font or image file. */
export const PAGE_STYLES = `
:root { color-scheme: light dark; --page: #f3f4f6; --card: #fff; --inset: #f3f4f6; --outline: #c5cbd5;
  --text: #111827; --muted: #5b6472; --blue: #1d4ed8; --red: #b91c1c; --red-tint: #fee2e2; }
@media (prefers-color-scheme: dark) {
  :root { --page: #0b1220; --card: #172033; --inset: #222d44; --outline: #465574;
    --text: #f3f4f6; --muted: #a3adbf; --blue: #93c5fd; --red: #fca5a5; --red-tint: #4c1b20; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding-bottom: 48px; background: linear-gradient(135deg, #2f6fee, #1d4ed8); color: #fff; }
header svg { display: block; width: 100%; height: 64px; }
header strong, main, footer { display: block; width: min(100% - 32px, 480px); margin-inline: auto; }
header strong { padding-top: 12px; font-size: 36px; letter-spacing: -0.025em; }
main { margin-top: -32px; padding: 24px; border-radius: 20px; background: var(--card); box-shadow: 0 1px 3px #11182714; }
main, form { display: grid; gap: 12px; }
h1 { font-size: min(1.375rem, 33px); line-height: 1.2; letter-spacing: -0.025em; }
h2 { margin-top: 16px; font-size: 1rem; }
p, ol { color: var(--muted); }
ol { display: grid; gap: 4px; padding-left: 24px; }
label { display: grid; gap: 6px; font-size: 0.875rem; font-weight: 500; }
input { width: 100%; min-height: 52px; padding: 0 12px; border: 1px solid var(--outline); border-radius: 8px;
  background: var(--inset); color: inherit; font: inherit; font-size: 1rem; }
.button { display: grid; place-items: center; min-height: 52px; padding: 8px 12px; border: 0; border-radius: 12px;
  background: linear-gradient(135deg, #2f6fee, #1d4ed8); color: #fff; font: inherit; font-weight: 600;
  text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: 0.65; }
.button.danger { background: linear-gradient(135deg, #dc2626, #b91c1c); }
.code { padding: 12px 4px; border-radius: 12px; background: var(--inset); color: var(--text); font-size: min(1.25rem, 6vw);
  font-weight: 700; letter-spacing: 0.04em; text-align: center; user-select: all; }
.small { font-size: 0.8125rem; }
.rows { display: grid; gap: 6px; }
.rows div { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 12px; }
.rows dt { flex: 1 1 8rem; }
.rows dd { margin-left: auto; font-weight: 600; font-variant-numeric: tabular-nums; text-align: right; }
.rows.small { color: var(--muted); }
.rows.total { padding-top: 12px; border-top: 1px dashed var(--outline); font-size: 1.25rem; font-weight: 700; }
.qr-code { width: 200px; margin-inline: auto; }
.error { padding: 12px; border-radius: 12px; background: var(--red-tint); color: var(--red); font-weight: 500; }
footer { display: flex; flex-wrap: wrap; justify-content: center; padding: 8px 0; }
footer a { padding: 14px 12px; color: var(--blue); font-size: 0.875rem; font-weight: 600; text-decoration: none; }
`;

/** The string of pennants above each page. */
export const PENNANTS_SVG = `<svg aria-hidden="true">
<pattern id="pennants" width="200" height="64" patternUnits="userSpaceOnUse">
<path d="M0 2Q100 34 200 2" fill="none" stroke="#fff" stroke-opacity=".6" stroke-width="1.5"/>
<path d="M4 3 36 11 18 43Z" fill="#fbbf24"/><path d="M44 13 76 17 59 51Z" fill="#fff"/>
<path d="M84 18H116L100 54Z" fill="#34d399"/><path d="M124 17 156 13 141 51Z" fill="#fb7185"/>
<path d="M164 11 196 3 182 43Z" fill="#bfdbfe"/>
</pattern><rect width="100%" height="64" fill="url(#pennants)"/></svg>`;
