const STYLES = `
:root { color-scheme: light dark; --background: #F3F5F9; --surface: #FFFFFF; --border: #DFE5EE; --text: #131E30; --text-muted: #58687D; --primary: #1E58D6; --primary-soft: #E6EDFC; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0E121B; --surface: #181E2A; --border: #2B3444; --text: #EBEFF5; --text-muted: #97A4B7; --primary: #79A5FF; --primary-soft: #1A2A4D; }
}
* { box-sizing: border-box; }
body { display: grid; place-items: center; min-height: 100dvh; margin: 0; padding: 24px 16px; background: var(--background); color: var(--text); font: 15px/21px system-ui, sans-serif; }
main { width: 100%; max-width: 400px; text-align: center; }
h1 { margin: 0 0 8px; font-size: 22px; line-height: 28px; }
p { margin: 0; color: var(--text-muted); }`;

interface Page {
  title: string;
  body: string;
  styles?: string;
}

/** Renders a phone-sized page in the app's colours. Every value is inserted as markup, without escaping. */
export function renderPage({ title, body, styles = '' }: Page): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLES}${styles}</style>
</head>
<body><main><h1>${title}</h1>${body}</main></body>
</html>`;
}
