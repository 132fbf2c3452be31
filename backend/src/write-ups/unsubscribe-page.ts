import escapeHtml from 'escape-html';

const STYLE = `
  body { max-width: 26rem; margin: 20vh auto 0; padding: 1rem; background: #0e0e0e; color: #e0e0e0; font: 1rem/1.5 system-ui; overflow-wrap: anywhere; }
  h1 { color: #fff; font-size: 1.6rem; line-height: 1.2; }
  button { width: 100%; min-height: 3rem; border: 0; border-radius: 12px; background: #ff3d00; color: #0e0e0e; font: inherit; font-weight: 800; }`;

function renderPage(title: string, message: string, formHtml = ''): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<main><h1>${escapeHtml(title)}</h1><p>${escapeHtml(message)}</p>${formHtml}</main>
</html>`;
}

export function renderSubscriptionPage(kennelName: string, isSubscribed: boolean): string {
  if (isSubscribed) {
    return renderPage(
      "You're subscribed",
      `${kennelName} emails you its run write-ups.`,
      '<form method="post"><button name="intent" value="unsubscribe">Unsubscribe</button></form>',
    );
  }
  return renderPage(
    "You're unsubscribed",
    `${kennelName} won't email you any more write-ups.`,
    '<form method="post"><button name="intent" value="resubscribe">Subscribe again</button></form>',
  );
}

export function renderInvalidLinkPage(): string {
  return renderPage(
    "This link doesn't work",
    "Either it's incomplete, or your address is already off the list.",
  );
}
