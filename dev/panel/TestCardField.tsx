export function TestCardField() {
  return null; // SLOT
}
