/** The form posts to the page's own URL, which keeps the authorization parameters. */
export function renderConsentPage(displayName: string): string {
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Sign in to the fake ${displayName}</title>
<style>
  main { font: 16px/1.4 system-ui; max-width: 320px; margin: 15vh auto; padding: 0 16px; }
  button { font: inherit; min-height: 44px; padding: 0 24px; margin-right: 8px; }
</style>
<main>
  <h1>Fake ${displayName}</h1>
  <p>Pdf Note Taking wants to read and add files. This drive exists only on this computer.</p>
  <form method="post">
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
</main>
</html>`;
}
