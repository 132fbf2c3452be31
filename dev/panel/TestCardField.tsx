import { useEffect, useState } from 'react';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { useSession } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { PROJECT_ID } from '../addresses';
import { devAddresses } from '../client/dev-addresses';
import { TEST_CARD_COLLECTION, TEST_CARDS, type TestCard } from '../test-cards';

/** The product's rules know nothing of test cards, so this uses the emulator's admin REST access. */
async function requestTestCard(userId: string, init?: RequestInit): Promise<TestCard> {
  const documentsUrl = `${devAddresses.urls.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(`${documentsUrl}/${TEST_CARD_COLLECTION}/${userId}`, {
    ...init,
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
  });
  return response.ok ? (await response.json()).fields.card.stringValue : 'accepting';
}

export function TestCardField() {
  const userId = useSession((session) => session.userId);
  const [card, setCard] = useState<TestCard | null>(null);
  const selectCard = useAction(async (officerId: string, stringValue: TestCard) => {
    const body = JSON.stringify({ fields: { card: { stringValue } } });
    setCard(await requestTestCard(officerId, { method: 'PATCH', body }));
  });
  useEffect(() => {
    if (userId) requestTestCard(userId).then(setCard, () => setCard(null));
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
