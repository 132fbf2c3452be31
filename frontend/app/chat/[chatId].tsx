import { useLocalSearchParams } from 'expo-router';
import { ChatScreen } from '@/features/chat/ChatScreen';

export default function ChatRoute() {
  const { chatId } = useLocalSearchParams<{ chatId: string }>();
  return <ChatScreen key={chatId} chatId={chatId} />;
}
