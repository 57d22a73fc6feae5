const STYLE = `
  body { font: 17px/1.5 system-ui, sans-serif; color: #0d1b1e; max-width: 24rem; margin: 3rem auto; padding: 0 1.25rem }
  h1 { font-size: 1.5rem; line-height: 1.25 }
  label, input, button, a { display: block; box-sizing: border-box; width: 100%; font: inherit }
  input { margin: .25rem 0 1rem; padding: .75rem; border: 1px solid #6b7280; border-radius: .5rem }
  button, a { margin-top: .75rem; padding: .8rem; border: 0; border-radius: .5rem; background: #235495; color: #fff; text-align: center; text-decoration: none }
  form + form button { background: #e5e7eb; color: inherit }
  [role=alert] { color: #b91c1c }`;

/** A plain page on the rider's way to the bank and back. Nothing that a user typed goes into one. */
export const plainPage = (language, title, body) => `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body><main><h1>${title}</h1>${body}</main></body>
</html>`;

const RETURN_TEXTS = {
  en: [
    'Back to Mountain Ride',
    'You can close this page: the app carries on by itself.',
    'Open the phone app',
  ],
  fr: [
    'Retour à Mountain Ride',
    'Vous pouvez fermer cette page : l’application continue d’elle-même.',
    'Ouvrir l’application mobile',
  ],
};

/** Closes the tab that the web app opened. A phone's browser stays, and shows the link. */
export const RETURN_SCRIPT = 'window.close();';

/** Where the bank sends the rider afterwards. It says no verdict: the server asks the gateway. */
export function returnPage(language, { appUrl, scriptUrl }) {
  const [title, text, link] = RETURN_TEXTS[language];
  const body = `<p>${text}</p><a href="${appUrl}">${link}</a><script src="${scriptUrl}"></script>`;
  return plainPage(language, title, body);
}
