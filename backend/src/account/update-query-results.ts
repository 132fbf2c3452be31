import type { DocumentData, Query, UpdateData } from 'firebase-admin/firestore';

export async function updateQueryResults(query: Query, changes: UpdateData<DocumentData>): Promise<void> {
  const { docs } = await query.select().get();
  const writer = query.firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.update(ref, changes)), writer.close()]);
}
