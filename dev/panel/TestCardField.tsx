import { useEffect, useState } from 'react';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { useSession } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { PROJECT_ID } from '../addresses';
import { devAddresses } from '../client/dev-addresses';
import { TEST_CARD_COLLECTION, TEST_CARDS, type TestCard } from '../test-cards';

const DOCUMENTS_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;

const getDocumentName = (userId: string) => `${DOCUMENTS_PATH}/${TEST_CARD_COLLECTION}/${userId}`;

/** The product's rules know nothing of test cards, so this uses the emulator's admin REST access. */
async function callEmulator(method: 'batchGet' | 'commit', body: object) {
  const response = await fetch(`${devAddresses.urls.firestore}/v1/${DOCUMENTS_PATH}:${method}`, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
  });
  if (!response.ok) throw new Error(`${method} failed with status ${response.status}.`);
  return response.json();
}

async function readTestCard(userId: string): Promise<TestCard> {
  const [{ found }] = await callEmulator('batchGet', { documents: [getDocumentName(userId)] });
  return found?.fields.card.stringValue ?? 'accepting';
}

export function TestCardField() {
  const userId = useSession((session) => session.userId);
  const [card, setCard] = useState<TestCard | null>(null);
  const selectCard = useAction(async (officerId: string, stringValue: TestCard) => {
    const update = { name: getDocumentName(officerId), fields: { card: { stringValue } } };
    await callEmulator('commit', { writes: [{ update }] });
    setCard(stringValue);
  });
  useEffect(() => {
    if (userId) readTestCard(userId).then(setCard, () => setCard(null));
  }, [userId]);

  if (!userId || !card) return null;
  return (
    <Field
      label="Test card"
      hint="The card held to your reader at check-in."
      errorMessage={selectCard.errorMessage}
    >
      <Segments options={TEST_CARDS} value={card} onChange={(value) => selectCard.run(userId, value)} />
    </Field>
  );
}
