:root {
  --primary: #d93a00;
  --link: #b83200;
  --tint: #ffefe8;
  --text: #1a1a1a;
  --muted: #5f6672;
  --divider: #eef1f5;
  --mono: ui-monospace, SFMono-Regular, Menlo, Consolas, monospace;
  color-scheme: light;
  scroll-padding-top: 128px;
}
* { box-sizing: border-box; }
body { margin: 0; background: #f8fafc; color: var(--text); font: 15px/1.55 -apple-system, 'Segoe UI', Roboto, Inter, sans-serif; }
h1 { margin: 0; font-size: 32px; line-height: 1.2; }
h2 { margin: 48px 0 12px; font-size: 24px; }
h3, .topics h2 { margin: 0 0 8px; font-size: 18px; }
h4 { margin: 24px 0 8px; font-size: 14px; }
p, li { margin: 8px 0; }
ol { margin: 0; padding-left: 20px; }
code { padding: 2px 6px; border-radius: 6px; background: var(--divider); font: 13px var(--mono); overflow-wrap: anywhere; }
summary { padding: 10px 0; color: var(--link); font-weight: 600; cursor: pointer; }

nav { position: sticky; top: 0; z-index: 1; padding: 12px 16px 4px; border-bottom: 1px solid var(--divider); background: #fff; }
nav a { display: flex; align-items: center; gap: 8px; padding: 10px 12px; border-radius: 10px; color: var(--text); font-weight: 600; text-decoration: none; white-space: nowrap; }
nav .links a:hover { background: var(--tint); color: var(--link); }
nav .brand { gap: 12px; padding: 0; font-size: 20px; font-weight: 700; }
nav .links { display: flex; overflow-x: auto; }
nav .nested { display: none; }

main { max-width: 1240px; padding: 16px 16px 96px; }
header { padding: 32px 24px; border-radius: 28px; background: var(--primary); color: #fff; }
header .route { display: inline-block; padding: 8px 16px; border-radius: 16px; background: #fff; color: var(--text); }
.card { margin: 16px 0; padding: 20px; border: 1px solid rgb(0 0 0 / 5%); border-radius: 24px; background: #fff; box-shadow: 0 4px 12px rgb(0 0 0 / 5%); }
details.card { margin: 12px 0; padding-block: 8px; }
details.card > summary { color: var(--text); }
details.card > summary span { margin-left: 8px; color: var(--muted); font-weight: 400; }
.topics { display: grid; grid-template-columns: repeat(auto-fit, minmax(280px, 1fr)); gap: 16px; margin-top: 16px; }
.topics .card { margin: 0; }
.columns { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px 32px; align-items: start; }

.route { font: 14px var(--mono); overflow-wrap: anywhere; }
.method, .status { display: inline-block; padding: 2px 8px; border-radius: 8px; font: 700 11px/18px var(--mono); }
.route .method { margin-right: 8px; }
.get { background: #e8f0fe; color: #1f55c4; }
.post { background: #e6f5ea; color: #1d6b34; }
.patch { background: #fff4d6; color: #845400; }
.fields { margin: 0; }
.fields dt { padding-top: 10px; border-top: 1px solid var(--divider); }
.fields dt code { padding: 0; background: none; font-size: 14px; font-weight: 700; }
.fields dt span { color: var(--muted); font-size: 13px; }
.fields dt .required { margin-left: 4px; color: var(--link); font-weight: 600; }
.fields dt .status { background: #fdecea; color: #b42318; font-size: 12px; }
.fields dd { margin: 0 0 10px; color: var(--muted); font-size: 14px; }
.fields dd p { margin: 4px 0; }
.fields dd code { color: var(--text); }
.fields .fields { margin-left: 16px; color: var(--text); }
.fields > div:first-child dt { border-top: 0; }
.fields > div:target { border-radius: 4px; background: var(--tint); box-shadow: 0 0 0 8px var(--tint); }

.panel { margin: 0 0 12px; border-radius: 16px; background: var(--text); color: #fff; overflow: hidden; }
.panel figcaption { display: flex; align-items: center; justify-content: space-between; min-height: 44px; padding-left: 16px; background: #2b2d31; font-size: 13px; font-weight: 600; }
.panel pre { max-height: 440px; margin: 0; padding: 16px; overflow: auto; }
.panel code { padding: 0; background: none; line-height: 1.6; }
/* Pygments token classes: keys, strings, keywords and numbers, comments. */
.panel :is(.nt, .nf) { color: #a8c7fa; }
.panel :is(.s1, .s2, .sb, .sd) { color: #a6e3b8; }
.panel :is(.k, .kc, .kd, .kn, .ow, .mi, .mf, .nv) { color: #ffb499; }
.panel .c1 { color: #a3aab5; }
.copy { min-height: 44px; padding: 0 16px; border: 0; background: none; color: #ffb499; font: inherit; cursor: pointer; }

@media (min-width: 1000px) {
  :root { scroll-padding-top: 24px; }
  body { display: grid; grid-template-columns: 288px minmax(0, 1fr); }
  nav { height: 100vh; padding: 24px 16px; border-right: 1px solid var(--divider); overflow-y: auto; }
  nav .brand { margin: 0 12px 16px; }
  nav .links { display: block; }
  nav .links a { padding-block: 6px; }
  nav .links .nested { display: flex; padding-block: 4px; color: var(--muted); font-size: 14px; font-weight: 400; }
  nav .method { flex: none; width: 52px; padding-inline: 0; text-align: center; }
  main { padding: 24px 32px 96px; }
  header { padding: 40px 32px; }
  .card { padding: 24px; }
  .columns { grid-template-columns: repeat(2, minmax(0, 1fr)); }
  .examples { position: sticky; top: 24px; }
}
