import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement, ReactNode } from 'react';
import { AccessProblem } from '@/components/ui/access-problem';
import { remedyFor } from '@/lib/device/access';
import type { LocationError } from '@/lib/location/errors';

const LOOKS = {
  denied: { icon: MapPinOff, title: 'Location access is needed' },
  approximate: { icon: Locate, title: 'Precise location is needed' },
  'services-off': { icon: LocateOff, title: 'Location is switched off' },
  'no-fix': { icon: SatelliteDish, title: 'No GPS fix yet' },
};

const FIND_SIGNAL = { steps: 'Move near a window or the entrance and turn on Wi-Fi, then try again.' };

interface LocationProblemProps {
  error: LocationError;
  onRetry: () => void;
  alternative?: ReactNode;
  className?: string;
}

export function LocationProblem({ error, ...props }: LocationProblemProps): ReactElement {
  const remedy = error.reason === 'no-fix' ? FIND_SIGNAL : remedyFor(error.reason);
  return <AccessProblem {...LOOKS[error.reason]} reason={error.message} remedy={remedy} {...props} />;
}
