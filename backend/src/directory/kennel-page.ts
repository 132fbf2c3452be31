import { idSchema } from '@packhorn/domain/ids';
import { formatInviteCode, inviteCodeSchema } from '@packhorn/domain/kennels/invite';
import { kennelSchema } from '@packhorn/domain/kennels/kennel';
import { formatSchedule } from '@packhorn/domain/kennels/schedule';
import { formatLocation } from '@packhorn/domain/places/place';
import escapeHtml from 'escape-html';
import type { Firestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { readDocument } from '../platform/documents';
import { findInvitingKennelId, INVALID_INVITE_MESSAGE } from './invites';

const STYLE_SHEET = `
body{margin:0;background:#0E0E0E;color:#E0E0E0;font:16px/1.45 system-ui,sans-serif}
main{max-width:420px;margin:12vh auto;padding:24px;overflow-wrap:anywhere}
header{color:#FF7A4D;font-size:12px;font-weight:800;letter-spacing:1px;text-transform:uppercase}
h1{margin:4px 0 16px;color:#FFF;font-size:26px;line-height:1.2}
p{white-space:pre-line}
a{display:block;margin:24px 0;padding:14px;border-radius:12px;background:#FF3D00;color:#0E0E0E;font-weight:800;
letter-spacing:1px;text-align:center;text-decoration:none;text-transform:uppercase}
footer{color:#B8B8B8;font-size:14px}`;

interface Page {
  label: string;
  title: string;
  paragraphs: string[];
  /** Missing on a page that says that the link leads nowhere. */
  link?: { appPath: string; fallbackText: string };
}

function renderPage({ label, title, paragraphs, link }: Page): string {
  const linkHtml = link
    ? `<a href="packhorn://${escapeHtml(link.appPath)}">Open in Packhorn</a><footer>${escapeHtml(link.fallbackText)}</footer>`
    : '';
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="robots" content="noindex">
<title>${escapeHtml(title)} · Packhorn</title>
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(paragraphs[0])}">
<style>${STYLE_SHEET}</style>
<main><header>${escapeHtml(label)}</header><h1>${escapeHtml(title)}</h1>
${paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join('')}${linkHtml}</main></html>`;
}

async function readKennelSummary(db: Firestore, kennelId: string | undefined) {
  const kennel = kennelId && (await readDocument(db.doc(`kennels/${kennelId}`), kennelSchema));
  if (!kennel) return null;
  const facts = [formatLocation(kennel), formatSchedule(kennel.schedule)].filter(Boolean).join('\n');
  return { title: kennel.name, paragraphs: [facts, kennel.description].filter(Boolean) };
}

async function readKennelPage(db: Firestore, pathSegment: string): Promise<Page> {
  const summary = await readKennelSummary(db, idSchema.safeParse(pathSegment).data);
  if (!summary)
    return { label: 'Packhorn', title: 'Kennel not found', paragraphs: ['It may have been removed.'] };
  const fallbackText = 'Nothing opens? Install the Packhorn app and search for this kennel in Explore.';
  return {
    ...summary,
    label: 'A kennel on Packhorn',
    link: { appPath: `kennel/${pathSegment}`, fallbackText },
  };
}

async function readInvitePage(db: Firestore, pathSegment: string): Promise<Page> {
  const code = inviteCodeSchema.safeParse(pathSegment).data;
  const summary = code && (await readKennelSummary(db, await findInvitingKennelId(db, code)));
  if (!summary) return { label: 'Packhorn', title: 'Invite not found', paragraphs: [INVALID_INVITE_MESSAGE] };
  const fallbackText = `Nothing opens? Install the Packhorn app, tap + in Explore and enter the code ${formatInviteCode(code)}.`;
  return { ...summary, label: "You're invited to join", link: { appPath: `invite/${code}`, fallbackText } };
}

/** Serves `/k/{kennelId}` and `/invite/{code}`: a preview of the kennel, and a link that opens the app. */
export function createKennelPage(getDatabase: () => Firestore) {
  return onRequest(async (request, response) => {
    const [, kind, pathSegment = ''] = request.path.split('/');
    const page = await (kind === 'invite' ? readInvitePage : readKennelPage)(getDatabase(), pathSegment);
    response
      .status(page.link ? 200 : 404)
      .set({
        'Cache-Control': 'no-store',
        'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
      })
      .type('html')
      .send(renderPage(page));
  });
}
