import { showToast } from '@/components/ui/toast';
import { describeError } from '@/platform/errors';
import { type Action, useAction } from '@/platform/use-action';

/** An action that shows its failure as a toast, for an icon button with no room for a message. */
export function useToastedAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  return useAction((...args: Args) =>
    perform(...args).catch((error: unknown) => {
      showToast(describeError(error));
      throw error;
    }),
  );
}
