import { router } from 'expo-router';

export type PackTool = 'pack-list' | 'radar' | 'compass';

export function openPackTool(tool: PackTool, runId: string): void {
  router.navigate({ pathname: `/run/[runId]/${tool}`, params: { runId } });
}

export function openCompassToRunner(runId: string, runnerId: string): void {
  router.navigate({ pathname: '/run/[runId]/compass', params: { runId, runnerId } });
}

/** Goes back to the map beneath the current screen, with the runner selected. */
export function showRunnerOnMap(runId: string, runnerId: string): void {
  router.dismissTo({ pathname: '/run/[runId]/pack', params: { runId, runnerId } });
}
