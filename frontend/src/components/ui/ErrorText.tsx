import { Text } from './Text';

export function ErrorText({ message }: { message: string | null | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="dangerText">
      {message}
    </Text>
  );
}
