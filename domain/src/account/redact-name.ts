const REPLACEMENT = 'A former hasher';

/** Replaces `hashName` in `text` wherever it is not part of a longer word. */
export function redactName(text: string, hashName: string): string {
  const escapedName = hashName.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
  return text.replace(new RegExp(`(?<![\\p{L}\\p{N}])${escapedName}(?![\\p{L}\\p{N}])`, 'gu'), REPLACEMENT);
}
