import type { CheckIn, Place } from '@fitness/core';
import type { CameraType } from 'expo-camera';
import { type ReactElement, useState } from 'react';
import { ExitGuard } from '@/components/ui/exit-guard';
import type { Shot } from '@/lib/check-ins/shot';
import type { Training } from '@/lib/training';
import { CaptureStep } from './CaptureStep';
import { ConfirmStep } from './ConfirmStep';
import { ResultStep } from './ResultStep';

interface CheckInFlowProps {
  places: Place[];
  training: Training;
  /** The camera and the GPS are released while another screen is on top. */
  focused: boolean;
}

export function CheckInFlow({ places, training, focused }: CheckInFlowProps): ReactElement | null {
  const [facing, setFacing] = useState<CameraType>('back');
  const [shot, setShot] = useState<Shot | null>(null);
  // Kept here, so that it outlasts a retake.
  const [caption, setCaption] = useState('');
  const [queued, setQueued] = useState<CheckIn | null>(null);
  const [before] = useState(training);

  if (queued && shot)
    return <ResultStep checkIn={queued} photoUri={shot.picture.uri} before={before} training={training} />;
  if (shot) {
    return (
      <>
        <ConfirmStep
          key={shot.id}
          shot={shot}
          places={places}
          training={training}
          caption={caption}
          onCaption={setCaption}
          onRetake={() => setShot(null)}
          onQueued={setQueued}
        />
        {caption.trim() ? (
          <ExitGuard
            active
            title="Discard this check-in?"
            message="Its photo and caption have not been sent."
          />
        ) : null}
      </>
    );
  }
  if (!focused) return null;
  return (
    <CaptureStep
      facing={facing}
      onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
      onShot={setShot}
    />
  );
}
