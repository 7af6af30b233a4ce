import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from './button';
import { Notice } from './notice';
import { Overlay } from './overlay';
import { Text } from './text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Another way to go ahead. */
  alternative?: { label: string; onPress: () => void };
  destructive?: boolean;
  /** Makes cancelling the main button. */
  discouraged?: boolean;
}

interface ConfirmDialogProps extends Question {
  open: boolean;
  loading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

/** For a question that no press opens. Any other is a `ConfirmAction`. */
export function ConfirmDialog({
  open,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  alternative,
  destructive,
  discouraged,
  loading,
  error,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const cancel = (
    <Button label={cancelLabel} variant={discouraged ? 'primary' : 'outline'} onPress={onClose} />
  );
  const confirmVariant = destructive ? 'destructive' : 'primary';
  return (
    <Overlay open={open} onClose={onClose} label={title} className="justify-center p-6">
      <View className="shrink rounded-lg border border-border bg-card">
        <ScrollView contentContainerClassName="gap-2 px-5 pt-5">
          <Text variant="heading">{title}</Text>
          <Text tone="muted">{message}</Text>
        </ScrollView>
        <View className="gap-2 p-5">
          {error ? <Notice tone="error" message={error} /> : null}
          {discouraged && cancel}
          <Button
            label={confirmLabel}
            variant={discouraged ? 'outline' : confirmVariant}
            loading={loading}
            onPress={onConfirm}
          />
          {alternative && (
            <Button
              label={alternative.label}
              variant="outline"
              disabled={loading}
              onPress={() => {
                onClose();
                alternative.onPress();
              }}
            />
          )}
          {!discouraged && cancel}
        </View>
      </View>
    </Overlay>
  );
}
