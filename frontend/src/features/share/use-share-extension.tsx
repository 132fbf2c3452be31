import { useState } from 'react';
import type { PackContext, PackExtension } from '../pack/pack-extension';
import { LinkSheet } from './LinkSheet';
import { ShareLinkRow } from './ShareLinkRow';

export function useShareExtension({ run, isInPack, closeMenu }: PackContext): PackExtension {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isInPack) return {};

  function openSheet(): void {
    closeMenu();
    setIsSheetOpen(true);
  }

  return {
    menuRows: <ShareLinkRow run={run} onPress={openSheet} />,
    overlay: isSheetOpen && <LinkSheet run={run} kind="follow" onClose={() => setIsSheetOpen(false)} />,
  };
}
