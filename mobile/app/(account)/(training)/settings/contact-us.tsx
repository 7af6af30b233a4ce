import { routes } from '@fitness/core';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TicketEditor } from '@/components/help/TicketEditor';
import { useDiagnostics } from '@/components/help/useDiagnostics';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { submit } from '@/lib/outbox/queue';

export default function ContactUsScreen(): ReactElement {
  const diagnostics = useDiagnostics();
  return (
    <TicketEditor
      title="Contact us"
      noun="message"
      label="Your message"
      hint="It goes to whoever runs this server, with your name and e-mail address."
      draftId="contact-us"
      schema={routes.sendTicket.body.shape.text}
      send={(text) => submit('sendTicket', { body: { id: randomUUID(), text, diagnostics } })}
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
