import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactElement } from 'react';
import { ConfirmAction } from '@/components/ui/confirm-action';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { errorTextOf } from '@/lib/api/errors';
import { useQuestion } from '@/lib/hooks/check-ins/writes';

interface QuestionRowProps {
  cardId: string;
  hasAsked: boolean;
  onDone: () => void;
}

/** Asking tells the author, so it is confirmed first. Taking it back is not. */
export function QuestionRow({ cardId, hasAsked, onDone }: QuestionRowProps): ReactElement {
  const question = useQuestion(cardId);
  const takeBack = (): void => question.mutate('takeBackQuestion', { onSuccess: onDone });
  return (
    <ConfirmAction
      title="Question this check-in?"
      message="They are told, and everyone in this chat sees that you asked. The check-in still counts. They can reply or withdraw it, and you can take your question back."
      confirmLabel="Ask"
      onConfirm={() => question.mutateAsync('questionCheckIn').then(onDone)}
    >
      {(ask) => (
        <>
          <ListRow
            title={hasAsked ? 'Take my question back' : 'Question this check-in'}
            subtitle={hasAsked ? undefined : 'Not sure about it? Ask them. It still counts.'}
            icon={MessageCircleQuestion}
            chevron={false}
            onPress={hasAsked ? takeBack : ask}
          />
          {hasAsked && question.error && <Notice tone="error" message={errorTextOf(question.error)} />}
        </>
      )}
    </ConfirmAction>
  );
}
