@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(/fonts/Inter-Regular.ttf); }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url(/fonts/Inter-SemiBold.ttf); }
@font-face { font-family: Inter; font-weight: 700; font-display: swap; src: url(/fonts/Inter-Bold.ttf); }
:root {
  color-scheme: light dark;
  --background: #f4f7fb; --surface: #fff; --divider: #e3e9f1; --text: #111827; --secondary: #556172; --primary: #2563a8; --tint: #e2efff;
  --header: linear-gradient(135deg, #2563a8, #173558);
  --success: #166534; --success-tint: #dcfce7; --warning: #92400e; --warning-tint: #fef3c7; --danger: #b91c1c; --danger-tint: #fee2e2;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #0b1422; --surface: #152236; --divider: #24354f; --text: #f1f5f9; --secondary: #a3b1c6; --primary: #93c5ff; --tint: #1b3556;
    --header: linear-gradient(135deg, #1f4f86, #12263f);
    --success: #86efac; --success-tint: #12351f; --warning: #fcd34d; --warning-tint: #3d2c0a; --danger: #fca5a5; --danger-tint: #451a1a;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 15px/22px Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
h1 { font-size: 30px; line-height: 38px; letter-spacing: -0.5px; }
h2 { font-size: 17px; line-height: 24px; font-weight: 600; }
a { color: var(--primary); font-weight: 600; text-decoration: none; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
svg { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
.solid { fill: currentColor; }
.cutout { stroke: var(--tint); }
.container { position: relative; z-index: 1; max-width: 860px; margin: 0 auto; padding: 0 16px; }
header { position: relative; overflow: hidden; padding: 24px 0 72px; background: #1f4f86 var(--header); color: #fff; }
header::before, header::after { content: ''; position: absolute; border-radius: 50%; background: rgb(255 255 255 / 8%); }
header::before { top: -50px; right: -60px; width: 190px; height: 190px; }
header::after { bottom: -50px; left: -40px; width: 110px; height: 110px; }
header p, .availability { color: #e2efff; }
.masthead { display: flex; flex-wrap: wrap; gap: 8px 16px; align-items: center; justify-content: space-between; margin-bottom: 32px; }
.wordmark, .availability { display: flex; gap: 8px; align-items: center; }
.wordmark { font-size: 18px; font-weight: 600; }
.availability { gap: 4px; font-size: 14px; }
.logo { width: 28px; height: 28px; stroke-width: 3.2; }
main.container { margin-top: -40px; }
main p, footer { color: var(--secondary); font-size: 13px; line-height: 20px; font-weight: 400; }
footer { padding: 16px 0 40px; text-align: center; text-wrap: balance; }
.card { padding: 8px 20px; border-radius: 18px; background: var(--surface); box-shadow: 0 4px 16px rgb(37 99 168 / 7%); }
.summary { display: flex; flex-wrap: wrap; gap: 16px 12px; align-items: center; padding: 20px; }
.summary-text { flex: 1 1 180px; }
.updated::before { content: '· '; }
.sheet { width: 46px; height: 60px; padding: 14px 8px 8px; border: 1px solid var(--divider); border-radius: 8px; background: repeating-linear-gradient(#cbd5e1 0 2px, var(--surface) 2px 8px) content-box; }
.actions { display: flex; gap: 12px; }
.button { display: flex; gap: 8px; align-items: center; justify-content: center; min-height: 52px; padding: 8px 18px; border: 0; border-radius: 16px; background: var(--tint); font: inherit; font-size: 16px; font-weight: 600; cursor: pointer; }
.button:hover { filter: brightness(0.96); }
.primary { background: #1f4f86 linear-gradient(135deg, #2563a8, #1f4f86); color: #fff; }
.section-title { margin: 20px 4px 14px; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 14px 12px 14px 0; font-weight: 600; text-align: left; }
td { font-weight: 400; white-space: nowrap; }
td.number { min-width: 140px; white-space: normal; }
thead th { padding-block: 10px; color: var(--secondary); font-size: 12px; white-space: nowrap; }
tbody tr { border-top: 1px solid var(--divider); }
.item { display: flex; gap: 12px; align-items: center; }
.tile, .emblem { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 12px; background: var(--tint); color: var(--primary); }
.pill { display: inline-flex; gap: 4px; align-items: center; padding: 3px 10px 3px 7px; border-radius: 12px; background: var(--tint); font-size: 12px; line-height: 18px; font-weight: 600; vertical-align: middle; }
.pill svg, .error svg { width: 15px; height: 15px; }
.valid { --tint: var(--success-tint); color: var(--success); }
.expiring { --tint: var(--warning-tint); color: var(--warning); }
.expired { --tint: var(--danger-tint); color: var(--danger); }
.gap .tile, .gap .pill, main .gap-count { --tint: var(--warning-tint); color: var(--warning); font-weight: 600; }
td.file { padding: 0; text-align: right; }
.file > * { display: inline-block; padding: 11px 6px; }
.record { display: flex; flex-wrap: wrap; gap: 2px 16px; padding: 14px 0; }
.record + .record { border-top: 1px solid var(--divider); }
.record > div { flex: 1 1 400px; }
.record h3 { font: inherit; font-weight: 600; }
.record > span { font-size: 14px; }
.empty { padding: 20px 0; text-align: center; }
.notice { display: grid; gap: 12px; max-width: 440px; margin: 0 auto 40px; padding: 32px 24px 28px; text-align: center; }
.notice h1 { font-size: 22px; line-height: 28px; letter-spacing: -0.2px; }
.notice > p { font-size: 15px; line-height: 22px; }
.emblem { width: 80px; height: 80px; margin: 10px auto 16px; border-radius: 50%; box-shadow: 0 0 0 11px var(--background); }
.emblem svg { width: 38px; height: 38px; }
form { display: grid; gap: 6px; margin-top: 8px; text-align: left; }
label { font-size: 13px; font-weight: 600; }
input { width: 100%; min-height: 50px; padding: 0 14px; border: 1px solid #8592a6; border-radius: 14px; background: var(--surface); color: inherit; font: inherit; font-size: 16px; }
input:focus-visible { outline-offset: -1px; }
input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
main .error { display: flex; gap: 4px; color: var(--danger); }
.error svg { margin-top: 2px; }
form .button { margin-top: 10px; }
.visually-hidden { position: absolute; clip-path: inset(50%); }
@media (max-width: 680px) {
  h1 { font-size: 26px; line-height: 32px; }
  .actions { flex: 1 1 100%; flex-direction: column-reverse; }
  .updated { display: block; }
  .updated::before, thead { display: none; }
  tbody tr { display: flex; flex-wrap: wrap; align-items: center; padding: 14px 0 4px 52px; }
  tbody tr:first-child { border-top: 0; }
  tbody th { flex: 1 0 calc(100% + 52px); margin-left: -52px; padding: 0 0 6px; }
  td { padding: 0; }
  td[data-label] { display: flex; flex-basis: 100%; font-size: 14px; }
  td[data-label]:not(:empty)::before { content: attr(data-label); flex: 0 0 68px; color: var(--secondary); }
  .status { flex: 1; }
  tbody .gap { flex-wrap: nowrap; gap: 12px; padding: 14px 0; }
  .gap th { flex: 1; margin: 0; padding: 0; }
  .gap .status { flex: none; }
}
