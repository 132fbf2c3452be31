export const MEDIA_VARIANTS = ['full', 'thumbnail'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

/** The path of a stored image on the Hosting site. `key` is `{runId}/{photoId}/{secret}`. */
export const getMediaPath = (key: string, variant: MediaVariant): string => `/media/${key}/${variant}`;
