import { encodeImageVariants } from '@packhorn/backend/photos/encode-image';
import { saveMedia } from '@packhorn/backend/photos/media-documents';
import type { MediaVariant } from '@packhorn/domain/photos/media-path';
import type { Photo } from '@packhorn/domain/photos/photo';
import type { Firestore } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { createId, DEFAULT_POSITION } from './builders';

const drawTree = (x: number, y: number, scale: number) =>
  `<path transform="translate(${x} ${y}) scale(${scale})" fill="#17402F" d="M0-260 55-160H28L85-70H45L110 20H12V60H-12V20H-110L-45-70H-85L-28-160H-55Z"/>`;

const drawRunner = (x: number, y: number, scale: number, shirtColor: string) => `
  <g transform="translate(${x} ${y}) scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path stroke="#2B2B33" stroke-width="24" d="M-95 55-35 65 0 0 55 45 40 120"/>
    <path stroke="#C98E63" stroke-width="18" d="M-60-35-35-80 22-88 60-50 100-75"/>
    <path stroke="${shirtColor}" stroke-width="46" d="M0-8 20-84"/>
    <circle cx="36" cy="-140" r="27" fill="#C98E63"/>
  </g>`;

const drawMug = (x: number, angleDeg: number) => `
  <g transform="translate(${x} 520) rotate(${angleDeg})">
    <rect x="${angleDeg > 0 ? -165 : 65}" y="-60" width="100" height="150" rx="40" fill="none" stroke="#FFF3D0" stroke-width="22"/>
    <rect x="-100" y="-130" width="200" height="290" rx="24" fill="#F5A800" stroke="#FFF3D0" stroke-width="14"/>
    <path fill="#FFF" d="M-110-100a45 45 0 0 1 35-75 55 55 0 0 1 95-10 52 52 0 0 1 90 85Z"/>
  </g>`;

const PICTURES = {
  pack: {
    skyColors: ['#5DB4F0', '#D9F1FF'],
    subject:
      drawRunner(330, 590, 1, '#EA80FC') +
      drawRunner(560, 620, 1.3, '#FFC400') +
      drawRunner(830, 640, 1.6, '#FF3D00'),
  },
  check: {
    skyColors: ['#9DB2C4', '#E9EEF0'],
    subject: `<path fill="#6B5B4B" d="M540 500h110l450 400H100Z"/>
      <g fill="none" stroke="#FFF" stroke-width="20" stroke-linecap="round"><ellipse cx="600" cy="760" rx="200" ry="85"/><path d="M520 722l165 76M680 722l-165 76"/></g>`,
  },
  pond: {
    skyColors: ['#F58F6B', '#FFE3A8'],
    subject: `<ellipse cx="600" cy="760" rx="640" ry="190" fill="#4A9CC9"/>
      <path fill="#FFF" d="M450 660q60 40 170 20a52 52 0 1 1 70-5q40 95-100 95-120 0-140-110Z"/>
      <path fill="#FF8A00" d="M700 622l55 20-55 16Z"/><circle cx="672" cy="626" r="7"/>`,
  },
  drinks: { skyColors: ['#35307A', '#F08A6C'], subject: drawMug(465, 12) + drawMug(735, -12) },
};
export type PictureName = keyof typeof PICTURES;

/** A JPEG of a drawing. */
export function renderPicture(name: PictureName): Promise<Buffer> {
  const { skyColors, subject } = PICTURES[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyColors[0]}"/><stop offset=".6" stop-color="${skyColors[1]}"/></linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>
    <circle cx="860" cy="210" r="80" fill="#FFF6D6"/>
    <path fill="#6FA36B" d="M0 430Q260 290 560 420T1200 380V900H0Z"/>
    <path fill="#437F4E" d="M0 540Q500 450 1200 530V900H0Z"/>
    ${drawTree(90, 520, 1.3)}${drawTree(240, 470, 0.8)}${drawTree(1010, 470, 0.7)}${drawTree(1130, 520, 1.2)}
    ${subject}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

const variantsByName = new Map<PictureName, Promise<Record<MediaVariant, Buffer>>>();

/** Stores a drawing as a photo that was posted just now at the default position, unless `overrides` say otherwise. */
export async function savePicture(
  db: Firestore,
  runId: string,
  overrides: Partial<Photo> & Pick<Photo, 'userId'>,
  name: PictureName = 'pack',
): Promise<Photo> {
  const postedAt = overrides.postedAt ?? Date.now();
  const { id, ...fields } = {
    id: createId('photo'),
    ...DEFAULT_POSITION,
    caption: '',
    takenAt: postedAt,
    postedAt,
    ...overrides,
  };
  const variants = variantsByName.get(name) ?? renderPicture(name).then(encodeImageVariants);
  variantsByName.set(name, variants);
  const key = await saveMedia(db, { runId, photoId: id }, fields.userId, await variants);
  await db.doc(`runs/${runId}/photos/${id}`).set({ ...fields, key });
  return { id, ...fields, key };
}
