import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import type { Action } from '@/platform/use-action';

/** A form's screen, with its Save button and the failure of `save` pinned at the foot. */
export function EditorScreen({
  title,
  save,
  children,
}: {
  title: string;
  save: Action<[]>;
  children: ReactNode;
}) {
  const footer = (
    <>
      <ErrorText message={save.errorMessage} />
      <Button label="Save" isPending={save.isPending} onPress={save.run} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
