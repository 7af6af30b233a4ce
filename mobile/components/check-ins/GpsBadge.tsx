import { isUsableAccuracy } from '@fitness/core';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { formatDistance } from '@/lib/wording/measures';

export function GpsBadge({ accuracyM }: { accuracyM: number | null }): ReactElement {
  if (accuracyM === null || accuracyM < 0) return <Badge icon={Locate} label="Finding your location…" />;
  const accuracy = `±${formatDistance(accuracyM)}`;
  return isUsableAccuracy(accuracyM) ? (
    <Badge tone="success" icon={LocateFixed} label={`GPS ready ${accuracy}`} />
  ) : (
    <Badge tone="warning" icon={Locate} label={`Improving GPS ${accuracy}`} />
  );
}
