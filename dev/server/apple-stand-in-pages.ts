function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderHiddenFields(fields: Record<string, string>): string {
  return Object.entries(fields)
    .map(
      ([name, value]) =>
        `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
    )
    .join('');
}

function renderPage(content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>Development sign-in</title>
<style>
  body { font: 17px/1.4 system-ui; max-width: 22rem; margin: 3rem auto; padding: 0 1rem; }
  form, label { display: grid; gap: 0.75rem; }
  input, button { font: inherit; min-height: 44px; padding: 0 0.75rem; }
</style>
<main>${content}</main>
</html>`;
}

export function renderNamePage(authorizationRequest: Record<string, string>): string {
  return renderPage(`
    <h1>Development sign-in</h1>
    <p>This page stands in for Apple. The same name always gives the same account.</p>
    <form method="post" action="/auth/authorize">
      ${renderHiddenFields(authorizationRequest)}
      <label>Name <input name="name" required autofocus autocomplete="off"></label>
      <button>Continue</button>
      <button name="cancel" value="true" formnovalidate>Cancel</button>
    </form>`);
}

/** Posts `fields` to `redirectUri` on load, as Apple's `form_post` response mode does. */
export function renderFormPostPage(redirectUri: string, fields: Record<string, string>): string {
  return renderPage(`
    <form method="post" action="${escapeHtml(redirectUri)}">${renderHiddenFields(fields)}</form>
    <script>document.forms[0].submit();</script>`);
}
