import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/text-field';
import { useReach } from '@/lib/hooks/inbox/useReach';
import { readTypedTime } from '@/lib/routine/typed-time';
import { whenReminded } from '@/lib/wording/delivery';

interface ReminderFieldProps {
  value: string;
  error?: string;
  onChange: (typed: string) => void;
}

export function ReminderField({ value, error, onChange }: ReminderFieldProps): ReactElement {
  const time = readTypedTime(value);
  const reach = useReach().data;
  return (
    <TextField
      label="Reminder time"
      hint={time ? `${time} ${whenReminded(reach)}` : 'Such as 18:30 or 7pm'}
      value={value}
      error={error}
      onChangeText={onChange}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}
