/** Wraps `html`, which the server has sanitised, in a themed document that can load and run nothing. */
export function buildRichTextDocument(html, { colors, fontSize, language, title }) {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>
  html { background: ${colors.card}; overflow: hidden; -webkit-text-size-adjust: 100%; }
  body { display: flow-root; margin: 0; color: ${colors.text}; font: ${fontSize}px/1.5 -apple-system, Roboto, sans-serif; overflow-wrap: break-word; }
  body > :first-child { margin-top: 0; }
  body > :last-child { margin-bottom: 0; }
  h1, h2, h3, h4, h5, h6 { font-size: 1.1em; }
  a { color: ${colors.primary}; font-weight: 600; }
  ul, ol { padding-left: 1.4em; }
  pre { white-space: pre-wrap; }
  table { display: block; overflow-x: auto; margin: 1em 0; border-collapse: collapse; }
  th, td { padding: 4px 8px; border: 1px solid ${colors.border}; text-align: left; }
</style>
</head>
<body>${html}</body>
</html>`;
}
