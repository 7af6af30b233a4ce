import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/text-field';
import { readTypedTime } from '@/lib/routine/typed-time';
import { WHEN_REMINDED } from '@/lib/wording/reminders';

interface ReminderFieldProps {
  value: string;
  error?: string;
  onChange: (typed: string) => void;
}

export function ReminderField({ value, error, onChange }: ReminderFieldProps): ReactElement {
  const time = readTypedTime(value);
  return (
    <TextField
      label="Reminder time"
      hint={time ? `${time} ${WHEN_REMINDED}` : 'Such as 18:30 or 7pm'}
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
