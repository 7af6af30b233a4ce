import { type ReactElement, type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { Editor, type Saving } from '@/components/ui/editor';
import { TextField } from '@/components/ui/text-field';
import { setChatDraft, useChatDraft } from '@/stores/chat-drafts';
import { showToast } from '@/stores/toasts';

interface TicketEditorProps {
  title: string;
  /** What it is called in the button and the confirmation. */
  noun: 'message' | 'report';
  saveLabel?: string;
  confirmation?: string;
  label: string;
  hint: string;
  /** Unsent words are stored under this, like a chat's, so leaving needs no question. */
  draftId: string;
  schema: z.ZodType<string>;
  sending: Saving;
  send: (text: string) => Promise<{ sent: boolean }>;
  children?: ReactNode;
}

/** A form that writes to the server's operator. */
export function TicketEditor(props: TicketEditorProps): ReactElement {
  const { title, noun, label, hint, draftId, schema, sending, send, children } = props;
  const { saveLabel = `Send ${noun}`, confirmation = `Your ${noun} was sent` } = props;
  const text = useChatDraft(draftId);
  const [showsProblem, setShowsProblem] = useState(false);
  const { data, error } = schema.safeParse(text);

  function confirmSent({ sent }: { sent: boolean }): void {
    setChatDraft(draftId, '');
    showToast(
      sent
        ? { tone: 'success', message: confirmation }
        : { message: `Your ${noun} is saved, and will be sent when the server can be reached.` },
    );
  }

  function save(): void {
    setShowsProblem(data === undefined);
    // The editor shows `sending.error`.
    if (data !== undefined) send(data).then(confirmSent, () => undefined);
  }

  return (
    <Editor title={title} saveLabel={saveLabel} changed={false} saving={sending} onSave={save}>
      <TextField
        multiline
        label={label}
        hint={hint}
        value={text}
        editable={!sending.isPending}
        error={showsProblem ? error?.issues[0]?.message : undefined}
        onChangeText={(typed) => setChatDraft(draftId, typed)}
        inputClassName="min-h-32"
      />
      {children}
    </Editor>
  );
}
