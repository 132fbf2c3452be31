import { watchFixes } from './foreground-updates';
import { createWatchedUpdates } from './watched-updates';

// A browser has no background location, so tracking lasts while the page is open.
export const backgroundUpdates = createWatchedUpdates(watchFixes);
