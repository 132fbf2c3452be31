import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { getContactUrl } from '@packhorn/domain/kennels/listing';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { showToast } from '@/components/ui/toast';

async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast(`Copied ${text}`);
}

/** Copies `text` when there is no link, or no app that opens it. */
function openOrCopy(url: string | null, text: string): Promise<void> {
  return url ? Linking.openURL(url).catch(() => copyText(text)) : copyText(text);
}

export function KennelContactCard({ kennel: { website, contact } }: { kennel: Kennel }) {
  if (website === '' && contact === '') return null;
  return (
    <Card title="Get in touch" icon="mail">
      {website !== '' && (
        <MenuRow
          icon="globe"
          title="Website"
          subtitle={website.replace(/^https?:\/\/|\/$/g, '')}
          onPress={() => openOrCopy(website, website)}
        />
      )}
      {contact !== '' && (
        <MenuRow
          icon="at"
          title="Contact"
          subtitle={contact}
          onPress={() => openOrCopy(getContactUrl(contact), contact)}
        />
      )}
    </Card>
  );
}
