import { Screen } from '@/components/ui/Screen';

export function ChatsScreen() {
  return (
    <Screen title="Chats" isTab>
      {null}
    </Screen>
  ); // SLOT
}
