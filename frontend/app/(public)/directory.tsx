import { ExploreScreen } from '@/features/explore/ExploreScreen';

export default function DirectoryRoute() {
  return <ExploreScreen isTab={false} />;
}
