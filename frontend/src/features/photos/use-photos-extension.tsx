import type { PackContext, PackExtension } from '../pack/pack-extension';

export function usePhotosExtension(_context: PackContext): PackExtension {
  return {}; // SLOT
}
