import { type Href, router } from 'expo-router';
import { MenuRow } from '@/components/ui/MenuRow';

export function AddKennelRows({ onNavigate }: { onNavigate?: () => void }) {
  function openRoute(href: Href): void {
    onNavigate?.();
    router.push(href);
  }
  return (
    <>
      <MenuRow
        icon="add-circle"
        title="List your kennel"
        subtitle="It takes a minute, and is on the map at once"
        onPress={() => openRoute('/list-kennel')}
      />
      <MenuRow
        icon="ticket"
        title="Join with an invite"
        subtitle="Paste the link or code that you were sent"
        onPress={() => openRoute('/invite')}
      />
    </>
  );
}
