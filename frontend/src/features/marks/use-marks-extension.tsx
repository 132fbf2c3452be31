import type { PackContext, PackExtension } from '../pack/pack-extension';

export function useMarksExtension(_context: PackContext): PackExtension {
  return {}; // SLOT
}
