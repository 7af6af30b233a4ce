import LinkOff from 'lucide-react-native/icons/link-2-off';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { errorTextOf } from '@/lib/api/errors';
import type { Offer, Reader } from '@/lib/hooks/invites/useOffer';

function NoWayIn({ offer, ...reason }: ComponentProps<typeof EmptyState> & { offer: Offer }): ReactElement {
  return (
    <Screen className="justify-center">
      <EmptyState {...reason} action={<Button label="Open the app" onPress={offer.leave} />} />
    </Screen>
  );
}

export function DeadLink({ text, offer }: { text: string; offer: Offer }): ReactElement {
  return <NoWayIn icon={LinkOff} title="Link no longer valid" text={text} offer={offer} />;
}

export function FullGroup({ offer }: { offer: Offer }): ReactElement {
  return (
    <NoWayIn
      icon={Users}
      title="This group is full"
      text="Open this link again once someone leaves, or start a group of your own."
      offer={offer}
    />
  );
}

interface OfferScreenProps {
  offer: Offer;
  /** Undefined until there is something to accept. */
  acceptLabel: string | undefined;
  children: ReactNode;
}

export function OfferScreen({ offer, acceptLabel, children }: OfferScreenProps): ReactElement {
  const footer = (
    <>
      {acceptLabel ? (
        <>
          {offer.error && <Notice tone="error" message={errorTextOf(offer.error)} />}
          <Button label={acceptLabel} loading={offer.accepting} onPress={offer.accept} />
        </>
      ) : null}
      <Button label="Not now" variant="ghost" onPress={offer.leave} />
    </>
  );
  return (
    <Screen className="justify-center" footer={footer}>
      {children}
    </Screen>
  );
}

const TERMS = {
  partners: 'Partners see each other’s check-in photos, places and streaks, and can excuse a day in advance.',
  group:
    'Members share a chat and a weekly leaderboard, and see each other’s check-in photos, places and streaks.',
};

interface OfferTermsProps {
  picture: ReactNode;
  title: string;
  kind: keyof typeof TERMS;
  reader: Reader;
}

export function OfferTerms({ picture, title, kind, reader }: OfferTermsProps): ReactElement {
  return (
    <View className="items-center gap-4">
      {picture}
      <Text variant="title" className="max-w-full text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {TERMS[kind]}
      </Text>
      {reader === 'signed-out' && (
        <Text variant="muted" className="text-center">
          You will sign in next. If you install the app first, paste this link in its Partners tab.
        </Text>
      )}
    </View>
  );
}
