import { createChatCompletionsDrafter } from './chat-completions-drafter';
import type { WriteUpDrafter } from './drafter';

/** Returns null unless both `DRAFTER_URL` and `DRAFTER_MODEL` are set. */
export function createConfiguredDrafter(): WriteUpDrafter | null {
  const url = process.env.DRAFTER_URL;
  const model = process.env.DRAFTER_MODEL;
  return url && model
    ? createChatCompletionsDrafter({ url, model, apiKey: process.env.DRAFTER_API_KEY })
    : null;
}
