import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { type Action, useAction } from '@/platform/use-action';

/** An action for a control that has no room for an error text. */
export function useToastAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const action = useAction(perform);
  useEffect(() => {
    if (action.errorMessage) showToast(action.errorMessage);
  }, [action.errorMessage]);
  return action;
}
