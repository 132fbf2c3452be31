import type { PackContext, PackExtension } from '../pack/pack-extension';

export function useTrackingExtension(_context: PackContext): PackExtension {
  return {}; // SLOT
}
