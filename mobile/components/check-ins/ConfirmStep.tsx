import { type CheckIn, MINUTE_MS, type Place, counted } from '@fitness/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { PausedWeekNotice } from '@/components/routine/PausedWeekNotice';
import { Button } from '@/components/ui/button';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Shot } from '@/lib/check-ins/shot';
import { useReview } from '@/lib/hooks/check-ins/useReview';
import type { Training } from '@/lib/training';
import { showToast } from '@/stores/toasts';
import { CheckInAudience } from './CheckInAudience';
import { NamePlaceForm } from './NamePlaceForm';
import { NoFix } from './NoFix';
import { PlaceChoices } from './PlaceChoices';
import { ShotPreview } from './ShotPreview';
import { VerdictNotice } from './VerdictNotice';

interface ConfirmStepProps {
  shot: Shot;
  places: Place[];
  training: Training;
  caption: string;
  onCaption: (caption: string) => void;
  onRetake: () => void;
  onQueued: (checkIn: CheckIn) => void;
}

export function ConfirmStep({
  shot,
  places,
  training,
  caption,
  onCaption,
  onRetake,
  onQueued,
}: ConfirmStepProps): ReactElement {
  const { fix, search, draft, timeLeftMs, submission, captionError, pickPlace } = useReview(
    shot,
    places,
    training,
    caption,
  );
  const [namingPlace, setNamingPlace] = useState(false);
  const expired = timeLeftMs <= 0;

  useEffect(() => {
    if (!expired) return;
    showToast({ tone: 'warning', message: 'That photo is too old to check in with. Take a new one.' });
    onRetake();
  }, [expired, onRetake]);

  async function submit(): Promise<void> {
    if (!draft || !(await submission.submit(draft))) return;
    onQueued(draft.expected);
  }

  const busy = submission.submitting !== null;
  const footer = (
    <>
      {submission.failed && (
        <Notice
          tone="error"
          title="The check-in could not be saved"
          message="Your photo is still here. Free some space on this device, then submit again."
        />
      )}
      <Input
        aria-label="Caption"
        placeholder="Add a caption (optional)"
        returnKeyType="done"
        value={caption}
        onChangeText={onCaption}
        readOnly={busy}
        invalid={Boolean(captionError)}
      />
      {captionError ? <Notice tone="error" message={captionError} /> : null}
      <View className="flex-row gap-3">
        <Button label="Retake" icon={RotateCcw} variant="outline" disabled={busy} onPress={onRetake} />
        <Button
          label="Submit"
          className="flex-1"
          disabled={!draft || Boolean(captionError)}
          loading={busy}
          onPress={() => void submit()}
        />
      </View>
    </>
  );

  if (search.error) {
    const minutesLeft = counted(Math.ceil(timeLeftMs / MINUTE_MS), 'more minute');
    return (
      <Screen title="Check in" nav="close" footer={footer}>
        <Notice icon={Timer} message={`Your photo is kept for ${minutesLeft}.`} />
        <NoFix error={search.error} onRetry={search.retry} className="grow justify-center" />
      </Screen>
    );
  }

  // In the footer it stays above the keyboard, and Submit cannot pass over a name that is typed but not saved.
  const placeForm = namingPlace && fix && <NamePlaceForm fix={fix} onClose={() => setNamingPlace(false)} />;
  return (
    <Screen title="Check in" nav="close" footer={placeForm || footer}>
      <ShotPreview uri={shot.picture.uri} fix={fix} />
      {draft && fix ? (
        <>
          <VerdictNotice
            checkIn={draft.expected}
            training={training}
            onSavePlace={namingPlace || busy ? undefined : () => setNamingPlace(true)}
          />
          <PausedWeekNotice training={training} />
          <CheckInAudience />
          <Text variant="heading">Place</Text>
          <PlaceChoices
            fix={fix}
            places={places}
            selectedId={draft.body.placeId ?? null}
            areaName={draft.expected.placeName}
            onPick={pickPlace}
          />
        </>
      ) : (
        <>
          <Text variant="muted" aria-live="polite">
            Confirming your location…
          </Text>
          <Skeleton className="h-16" />
          <Skeleton className="h-20" />
        </>
      )}
    </Screen>
  );
}
