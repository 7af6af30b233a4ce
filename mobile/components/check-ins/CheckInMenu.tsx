import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { type QuestionableCard, useCheckInAction } from '@/lib/hooks/check-ins/useCheckInAction';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';
import type { Tone } from '@/lib/theme';
import { checkInDateAndTime } from '@/lib/wording/check-ins';
import { QuestionRow } from './QuestionRow';
import { WithdrawRow } from './WithdrawRow';

interface Subject {
  checkIn: ShownCheckIn;
  card?: QuestionableCard | null;
}

/** A menu's row for withdrawing my check-in, or questioning someone else's. */
export function CheckInActionRow({
  checkIn,
  card,
  onDone,
}: Subject & { onDone: () => void }): ReactElement | null {
  const action = useCheckInAction(checkIn, card);
  if (action === 'withdraw') return <WithdrawRow checkIn={checkIn} onDone={onDone} />;
  if (!action || !card) return null;
  return <QuestionRow cardId={card.id} hasAsked={action === 'take-back'} onDone={onDone} />;
}

/** The same outside a chat, where there is no message menu. */
export function CheckInMenu({
  checkIn,
  card,
  ...look
}: Subject & { tone: Tone; className?: string }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (!useCheckInAction(checkIn, card)) return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Check-in options"
        size={20}
        onPress={() => setOpen(true)}
        {...look}
      />
      <Sheet open={open} title={checkInDateAndTime(checkIn)} onClose={close}>
        <CheckInActionRow checkIn={checkIn} card={card} onDone={close} />
      </Sheet>
    </>
  );
}
