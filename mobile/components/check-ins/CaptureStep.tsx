import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { AccessProblem } from '@/components/ui/access-problem';
import { Screen } from '@/components/ui/screen';
import { remedyFor } from '@/lib/device/access';
import { useCameraAccess } from '@/lib/hooks/check-ins/useCameraAccess';
import { useGpsWatch } from '@/lib/hooks/location/useGpsWatch';
import { usePalette } from '@/lib/theme';
import { NoFix } from './NoFix';
import { type CaptureProps, Viewfinder } from './Viewfinder';

const FREE_THE_CAMERA = { steps: 'Close any other app that is using it, then try again.' };

function Interruption({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen title="Check in" nav="close" className="justify-center">
      {children}
    </Screen>
  );
}

/** Mounted once the camera is allowed, because a phone shows one permission prompt at a time. */
function CameraWithGps(props: CaptureProps & { onFailure: () => void }): ReactElement {
  const { reading, error, retry } = useGpsWatch();
  if (!error) return <Viewfinder key={props.facing} reading={reading} {...props} />;
  return (
    <Interruption>
      <NoFix error={error} onRetry={retry} />
    </Interruption>
  );
}

export function CaptureStep(props: CaptureProps): ReactElement {
  const palette = usePalette();
  const { access, retry, reportFailure } = useCameraAccess();
  if (access === 'granted') return <CameraWithGps onFailure={reportFailure} {...props} />;
  return (
    <Interruption>
      {access === 'checking' && (
        <ActivityIndicator aria-label="Opening the camera" color={palette.primaryText} />
      )}
      {access === 'denied' && (
        <AccessProblem
          icon={CameraOff}
          title="Camera access is needed"
          reason="A check-in is a photo taken on the spot, and the app is not allowed to use the camera."
          remedy={remedyFor('camera')}
          onRetry={retry}
        />
      )}
      {access === 'failed' && (
        <AccessProblem
          icon={CameraOff}
          title="The camera did not start"
          reason="It is busy, or this device has none."
          remedy={FREE_THE_CAMERA}
          onRetry={retry}
        />
      )}
    </Interruption>
  );
}
