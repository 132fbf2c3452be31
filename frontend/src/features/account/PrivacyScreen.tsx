import { HOUR_MS, PACK_JOIN_RADIUS_M, SHARE_LINK_VALID_AFTER_FINISH_MS } from '@packhorn/domain/constants';
import { formatDistance } from '@packhorn/domain/text/distance';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDistanceUnit } from '../people/use-profiles';

const LINK_LIFETIME_HOURS = SHARE_LINK_VALID_AFTER_FINISH_MS / HOUR_MS;

function listTopics(joinRadius: string): { icon: IconName; title: string; text: string }[] {
  return [
    {
      icon: 'eye-off',
      title: 'Nobody, until you share it',
      text: 'Your position is shared only while you track a run, or when you drop a mark, lay a trail, post a photo or send "I\'m Lost". Auto-start is off until you turn it on.',
    },
    {
      icon: 'people',
      title: 'The pack, live',
      text: `That's the kennel's members, the hares, everyone checked in, and anyone who tracks the run from within ${joinRadius} of its start. They can replay your track afterwards. Just following or RSVPing doesn't put anyone in the pack.`,
    },
    {
      icon: 'link',
      title: 'The share link, a minute late',
      text: `The pack can send a link to friends. Anyone who has it sees hash names, tracks, marks and photos, but no chat or lost alerts. It stops working ${LINK_LIFETIME_HOURS} hours after the run.`,
    },
    {
      icon: 'tv',
      title: 'The TV at the On Inn, live',
      text: "An officer can put the run's map and photos on a big screen. That link ends with the share link.",
    },
    {
      icon: 'trash',
      title: 'Taking it back',
      text: 'Delete your track of a run in PackTrack, or delete your account to remove all of them.',
    },
  ];
}

export function PrivacyScreen() {
  const joinRadius = formatDistance(PACK_JOIN_RADIUS_M, useDistanceUnit());
  return (
    <Screen title="Who sees your position">
      {listTopics(joinRadius).map(({ icon, title, text }) => (
        <Card key={title} icon={icon} title={title}>
          <Text>{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
