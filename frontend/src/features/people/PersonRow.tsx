import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { DirectChatButton } from '../chat/DirectChatButton';

interface Props extends Omit<ListRowProps, 'title' | 'leading'> {
  userId: string;
  /** Undefined while the profile is missing or not loaded. */
  hashName: string | undefined;
  /** Runs before the direct chat opens, so that a sheet can close itself. */
  onOpenChat?: () => void;
}

/** The row of every list of people. */
export function PersonRow({ userId, hashName = UNKNOWN_HASH_NAME, onOpenChat, trailing, ...props }: Props) {
  return (
    <ListRow
      {...props}
      title={hashName}
      leading={<Avatar userId={userId} name={hashName} />}
      trailing={
        <>
          <DirectChatButton userId={userId} hashName={hashName} onOpen={onOpenChat} />
          {trailing}
        </>
      }
    />
  );
}
