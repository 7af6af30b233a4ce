import { routes } from '@fitness/core';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TicketEditor } from '@/components/help/TicketEditor';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDiagnostics } from '@/lib/hooks/help/useDiagnostics';
import { useSendTicket } from '@/lib/hooks/help/writes';

export default function ContactUsScreen(): ReactElement {
  const sending = useSendTicket();
  const diagnostics = useDiagnostics();
  return (
    <TicketEditor
      title="Contact us"
      noun="message"
      label="Your message"
      hint="It goes to whoever runs this server, with your name and e-mail address."
      draftId="contact-us"
      schema={routes.sendTicket.body.shape.text}
      sending={sending}
      send={(text) => sending.mutateAsync({ body: { id: randomUUID(), text, diagnostics } })}
    >
      <Card className="gap-2">
        <Text className="font-semibold">Sent with your message</Text>
        <View testID="diagnostics" className="gap-2">
          {Object.entries(diagnostics).map(([name, value]) => (
            <View key={name} className="flex-row gap-4">
              <Text variant="muted">{name}</Text>
              <Text className="min-w-0 flex-1 text-right text-sm">{value}</Text>
            </View>
          ))}
        </View>
      </Card>
    </TicketEditor>
  );
}
