/** A browser holds picked and exported files in memory only. */
export function deleteTemporaryFiles(): void {}
