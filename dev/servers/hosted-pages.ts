import type { Environment } from './environment';

export async function exportHostedPages(_environment: Environment): Promise<void> {} // SLOT
