// Firebase Hosting rewrites both paths to the `kennelPage` function.

export const getKennelUrl = (publicUrl: string, kennelId: string): string => `${publicUrl}/k/${kennelId}`;

export const getInviteUrl = (publicUrl: string, code: string): string => `${publicUrl}/invite/${code}`;
