import { DAY_MS } from '@packhorn/domain/constants';
import type { Product } from '@packhorn/domain/products/product';
import { DEMO_FINISHED_RUN_IDS, DEMO_KENNEL_ID, DEMO_LOGINS, getTestEmail } from '../../demo';
import type { SeedContext } from '../seed-demo';

const PRODUCTS: Omit<Product, 'kennelId' | 'currency'>[] = [
  { id: 'demo-membership', name: 'Annual membership', kind: 'membership', priceMinor: 2_000, isActive: true },
  { id: 'demo-shirt', name: 'Elk T-shirt', kind: 'merch', priceMinor: 1_250, isActive: true },
  { id: 'demo-whistle', name: 'Whistle', kind: 'merch', priceMinor: 200, isActive: true },
  { id: 'demo-mug', name: '400th run mug', kind: 'merch', priceMinor: 800, isActive: false },
];

const HOUSE_STYLE =
  'Three short paragraphs, like a war correspondent who has lost the map. Blame the hare for the weather. End with "On on!"';

const WRITE_UP = [
  'Flour Power promised a flat trail. The pack, which has heard this before, set off uphill.',
  'Shortcut Sid led four volunteers round the duck pond, found the same check again and led them round a second time. The ducks have asked for a quieter route. Mud Magnet located the only bog in the park, from the inside.',
  'Everyone was home within the hour, and Late Again arrived in time for the last song. On on!',
].join('\n\n');

export async function runSeedStep({ factory, now }: SeedContext): Promise<void> {
  await Promise.all([
    ...PRODUCTS.map((product) =>
      factory.saveDocument('products', { ...product, kennelId: DEMO_KENNEL_ID, currency: 'GBP' }),
    ),
    factory.saveDocument('kennelSettings', {
      id: DEMO_KENNEL_ID,
      houseStyle: HOUSE_STYLE,
      mailingList: DEMO_LOGINS.map(({ id }) => getTestEmail(id)),
    }),
    factory.saveDocument('writeUps', {
      id: DEMO_FINISHED_RUN_IDS[0],
      final: WRITE_UP,
      savedAt: now - DAY_MS,
    }),
  ]);
}
