import type { ReactElement } from 'react';
import { Button } from './button';

interface RetryButtonProps {
  loading?: boolean;
  onRetry: () => unknown;
}

export function RetryButton({ loading, onRetry }: RetryButtonProps): ReactElement {
  return <Button label="Try again" variant="outline" loading={loading} onPress={() => onRetry()} />;
}
