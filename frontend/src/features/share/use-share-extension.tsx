import type { PackContext, PackExtension } from '../pack/pack-extension';

export function useShareExtension(_context: PackContext): PackExtension {
  return {}; // SLOT
}
