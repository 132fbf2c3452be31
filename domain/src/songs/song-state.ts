import { z } from 'zod';
import type { Endpoint } from '../api';
import { HOUR_MS } from '../constants';
import { idSchema } from '../ids';

/** A song that its leader never ended stops opening on other phones after this time. */
const SONG_LEAD_TIMEOUT_MS = 2 * HOUR_MS;

/** The song being led at a run. The document is absent while no song is. */
export const songStateSchema = z.object({ songId: idSchema, setBy: idSchema, at: z.number() });
export type SongState = z.infer<typeof songStateSchema>;

export const getSongStatePath = (runId: string): string => `runs/${runId}/songState/current`;

export function isSongStateActive(state: SongState, now: number): boolean {
  return now - state.at < SONG_LEAD_TIMEOUT_MS;
}

/** A null `songId` ends the song. */
export const leadSongEndpoint = {
  name: 'leadSong',
  input: z.object({ runId: idSchema, songId: idSchema.nullable() }),
  output: z.null(),
} satisfies Endpoint;
