export function DirectChatButton(_props: { userId: string; hashName: string; onOpen?: () => void }) {
  return null; // SLOT
}
