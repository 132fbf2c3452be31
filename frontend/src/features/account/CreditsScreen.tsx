import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { openExternalUrl } from './open-external-url';

const CREDITS = [
  {
    icon: 'business',
    title: 'Place names',
    subtitle: 'GeoNames, under CC BY 4.0. Packhorn uses a shortened list.',
    url: 'https://www.geonames.org/about.html',
  },
  {
    icon: 'time',
    title: 'Time zone boundaries',
    subtitle: 'Timezone Boundary Builder, © OpenStreetMap contributors, under the ODbL.',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  {
    icon: 'map',
    title: 'Maps',
    subtitle: 'Google Maps and the providers named on each map.',
    url: 'https://www.google.com/help/legalnotices_maps/',
  },
  {
    icon: 'shapes',
    title: 'Icons',
    subtitle: 'Ionicons, under the MIT licence.',
    url: 'https://ionic.io/ionicons',
  },
] as const;

export function CreditsScreen() {
  return (
    <Screen title="Data credits">
      <Card>
        {CREDITS.map(({ url, ...credit }) => (
          <MenuRow key={url} {...credit} onPress={() => openExternalUrl(url)} />
        ))}
      </Card>
    </Screen>
  );
}
