* { box-sizing: border-box; margin: 0; }
body {
  max-width: 720px; margin: 0 auto; padding: 16px; background: #f8fafc; color: #1a1a1a;
  font: 16px/1.45 -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: anywhere;
}
h1 { font-size: 20px; }
h2 { font-size: 16px; }
h1 + p, h2 + p { margin-top: 4px; }
strong { font-weight: 600; }
a { color: #b83200; font-weight: 600; }
section {
  margin-top: 12px; padding: 20px; border: 1px solid #eef1f5; border-radius: 24px;
  background: #fff; box-shadow: 0 4px 12px rgb(0 0 0 / 5%);
}
footer { padding: 24px 0; color: #5f6672; font-size: 14px; text-align: center; }
button {
  min-height: 44px; padding: 0 20px; border: 0; border-radius: 22px; background: #ffefe8;
  color: #b83200; font: inherit; font-size: 14px; font-weight: 600; cursor: pointer;
}
button:active { opacity: 0.7; }

.top, .spread { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.top { min-height: 44px; }
.brand { color: #d93a00; font-size: 24px; font-weight: 700; letter-spacing: -0.5px; }
.amount { margin-top: 12px; font-size: 32px; font-weight: 700; letter-spacing: -0.5px; }
.muted, dt { color: #5f6672; font-size: 14px; }
.address { white-space: pre-line; }
.selectable { -webkit-user-select: all; user-select: all; }

.chip { padding: 4px 10px; border-radius: 10px; font-size: 12px; font-weight: 600; white-space: nowrap; }
.chip.open { background: #fff4d6; color: #845400; }
.chip.paid { background: #e6f5ea; color: #1d6b34; }
.chip.overdue { background: #fdecea; color: #b42318; }
.chip.void { background: #eef1f5; color: #475160; }
a + .chip { margin-left: 4px; }

.parties { display: grid; grid-template-columns: 1fr 1fr; gap: 16px; margin: 24px 0 12px; font-size: 14px; }
.rows { margin-top: 8px; }
.rows div { display: flex; justify-content: space-between; gap: 16px; padding: 10px 0; }
.rows div + div { border-top: 1px solid #eef1f5; }
.rows dt { flex: none; }
.rows dd { font-size: 14px; font-weight: 600; text-align: right; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 12px 0; text-align: left; vertical-align: top; }
tr > :last-child { padding-left: 12px; text-align: right; white-space: nowrap; }
thead th { padding-bottom: 8px; color: #5f6672; font-size: 12px; font-weight: 600; }
thead + tbody tr, tbody tr + tr { border-top: 1px solid #eef1f5; }
tfoot { border-top: 1px solid #dde1e7; font-weight: 700; }
tfoot tr > * { padding-bottom: 0; }
.compact td { padding-block: 8px; font-size: 14px; }

@media print {
  @page { margin: 18mm; }
  body { max-width: none; padding: 0; background: none; font-size: 14px; }
  section { margin-top: 24px; padding: 0; border: 0; box-shadow: none; }
  button { display: none; }
  tr, .unbroken { break-inside: avoid; }
}
