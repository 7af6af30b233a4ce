import { type ReactElement, type ReactNode, useState } from 'react';
import { errorTextOf } from '@/lib/api/errors';
import { ConfirmDialog, type Question } from './confirm-dialog';

interface ConfirmActionProps extends Question {
  /** The question stays open until this is done, and shows what it throws. */
  onConfirm: () => unknown;
  onCancel?: () => void;
  /** Draws the control that asks. */
  children: (ask: () => void) => ReactNode;
}

/** A control that asks before it acts. */
export function ConfirmAction({
  onConfirm,
  onCancel,
  children,
  ...question
}: ConfirmActionProps): ReactElement {
  const [open, setOpen] = useState(false);
  const [loading, setLoading] = useState(false);
  const [error, setError] = useState<string>();

  function ask(): void {
    setError(undefined);
    setOpen(true);
  }

  function cancel(): void {
    setOpen(false);
    onCancel?.();
  }

  async function confirm(): Promise<void> {
    setError(undefined);
    setLoading(true);
    try {
      await onConfirm();
      setOpen(false);
    } catch (failure) {
      setError(errorTextOf(failure));
    }
    setLoading(false);
  }

  return (
    <>
      {children(ask)}
      <ConfirmDialog
        {...question}
        open={open}
        loading={loading}
        error={error}
        onConfirm={() => void confirm()}
        onClose={cancel}
      />
    </>
  );
}
