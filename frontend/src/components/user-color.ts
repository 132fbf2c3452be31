import { runnerColors } from '@/theme';

/** The same id gives the same colour on every device. */
export function getUserColor(userId: string): string {
  const hash = [...userId].reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 1_000_003,
    0,
  );
  return runnerColors[hash % runnerColors.length] ?? runnerColors[0];
}
