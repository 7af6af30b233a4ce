import type { ReactElement } from 'react';
import { UnderlinedTabs } from '@/components/ui/underlined-tabs';

export default function ProgressLayout(): ReactElement {
  return <UnderlinedTabs tabs={{ medals: 'Medals', wrap: 'Wrap', challenge: 'Challenge' }} />;
}
