import { ListingEditorScreen } from '@/features/kennels/ListingEditorScreen';

export default function ListKennelRoute() {
  return <ListingEditorScreen kennel={null} />;
}
