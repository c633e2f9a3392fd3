import { html } from "hono/html";

export type Markup = ReturnType<typeof html>;

export const STYLESHEET = `
:root { color-scheme: light dark; --ground: #faf6ef; --surface: #fff; --ink: #221a12; --accent: #8a4510; --line: #857461; --error: #a3271b; }
@media (prefers-color-scheme: dark) {
  :root { --ground: #17120d; --surface: #221b14; --ink: #f3eadd; --accent: #f2b66d; --line: #988873; --error: #ffb4a8; }
}
body { max-width: 40rem; margin: 0 auto; padding: 1rem 1rem 3rem; background: var(--ground); color: var(--ink); font: 1.0625rem/1.55 system-ui, sans-serif; overflow-wrap: break-word; }
h1, h2, header strong { font-family: Georgia, serif; line-height: 1.2; }
h2 { margin: 2rem 0 0.5rem; font-size: 1.3rem; }
header strong { color: var(--accent); font-size: 1.5rem; }
nav { display: flex; flex-wrap: wrap; column-gap: 1.25rem; }
nav a { padding: 0.7rem 0; }
a { color: var(--accent); }
li { margin: 0.4rem 0; }
label { display: block; margin: 1.25rem 0; font-weight: 600; }
input, button { font: inherit; }
input[type="checkbox"] { width: 1.25rem; height: 1.25rem; vertical-align: text-bottom; accent-color: var(--accent); }
.field { display: block; box-sizing: border-box; width: 100%; min-height: 3rem; padding: 0 0.75rem; border: 1px solid var(--line); border-radius: 0.5rem; background: var(--surface); color: inherit; font-weight: 400; }
button { min-height: 3rem; padding: 0 1.5rem; border: 0; border-radius: 1.5rem; background: var(--accent); color: var(--ground); font-weight: 600; cursor: pointer; }
[role="alert"] { color: var(--error); font-weight: 600; }
`;

export function page(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Copita</title>
        <link rel="stylesheet" href="/pages.css" />
      </head>
      <body>
        <header>
          <strong>Copita</strong>
          <nav>
            <a href="/terms">Terms</a>
            <a href="/privacy">Privacy</a>
            <a href="/contact">Contact</a>
            <a href="/delete-account">Delete account</a>
          </nav>
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

export function mailLink(email: string): Markup {
  return html`<a href="mailto:${email}">${email}</a>`;
}
