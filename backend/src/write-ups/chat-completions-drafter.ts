import { SECOND_MS } from '@packhorn/domain/constants';
import { z } from 'zod';
import type { WriteUpDrafter } from './drafter';

/** Shorter than the callable's 60 s timeout, so that a failure can still be reported. */
const REQUEST_TIMEOUT_MS = 45 * SECOND_MS;

const SYSTEM_PROMPT = [
  'You write the report of one run of a hash running club, for its members.',
  'The user message is JSON that describes the run.',
  'Follow `houseStyle` for language, voice and length; if it is empty, be brief and good-humoured.',
  'Use only the events and people in the JSON, and invent none.',
  'Reply with the report alone, as plain text without Markdown.',
].join(' ');

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })], z.unknown()),
});

export interface ChatCompletionsSettings {
  /** The full URL of the chat-completions endpoint. */
  url: string;
  model: string;
  apiKey?: string;
}

export function createChatCompletionsDrafter({
  url,
  model,
  apiKey,
}: ChatCompletionsSettings): WriteUpDrafter {
  return {
    async draftWriteUp(request) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(apiKey ? { Authorization: `Bearer ${apiKey}` } : {}),
        },
        body: JSON.stringify({
          model,
          messages: [
            { role: 'system', content: SYSTEM_PROMPT },
            { role: 'user', content: JSON.stringify(request) },
          ],
        }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new Error(`The chat-completions endpoint returned HTTP ${response.status}.`);
      return completionSchema.parse(await response.json()).choices[0].message.content;
    },
  };
}
