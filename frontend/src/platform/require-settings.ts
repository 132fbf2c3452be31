/** Returns `settings` when every value is present, and otherwise throws an error that names the missing ones. */
export function requireSettings<Name extends string>(
  settings: Record<Name, string | undefined>,
): Record<Name, string> {
  const missingNames = Object.entries(settings)
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0)
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See docs/deploying.md.`);
  return settings as Record<Name, string>;
}
