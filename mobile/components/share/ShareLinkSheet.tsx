import QrIcon from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useRef } from 'react';
import type Svg from 'react-native-svg';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { errorTextOf } from '@/lib/api/errors';
import { linkTo } from '@/lib/api/link';
import { SHARE_IMAGE_VERB, shareImage, shareLink } from '@/lib/share/share-link';
import { QrCode } from './QrCode';

const IMAGE_SIZE_PX = { width: 832, height: 832 };

interface ShareLinkSheetProps {
  open: boolean;
  onClose(): void;
  title: string;
  /** Who the link serves, and what they will see. */
  explanation: string;
  /** Goes before the link in what is shared. */
  message: string;
  /** Undefined while the link is being made. */
  path: string | undefined;
  failure?: { error: Error; retry(): void } | null;
}

/** Shows a link to a screen of the app with its QR code, and shares either. */
export function ShareLinkSheet({
  explanation,
  message,
  path,
  failure,
  ...sheet
}: ShareLinkSheetProps): ReactElement {
  const code = useRef<Svg>(null);
  const shareCode = (): void =>
    code.current?.toDataURL((png) => void shareImage(png, 'invite.png'), IMAGE_SIZE_PX);

  const footer = failure ? (
    <Button label="Try again" onPress={failure.retry} />
  ) : (
    <>
      <Button
        label="Share link"
        icon={Share2}
        disabled={!path}
        onPress={() => path && void shareLink(path, message)}
      />
      <Button
        label={`${SHARE_IMAGE_VERB} QR code`}
        icon={QrIcon}
        variant="outline"
        disabled={!path}
        onPress={shareCode}
      />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text tone="muted">{explanation}</Text>
      {failure && <Notice tone="error" message={errorTextOf(failure.error)} />}
      {!failure && !path && <Skeleton className="h-72" />}
      {path ? (
        <>
          <QrCode ref={code} link={linkTo(path)} />
          <Text selectable testID="invite-link" className="rounded-md bg-muted p-3 text-sm">
            {linkTo(path)}
          </Text>
        </>
      ) : null}
    </Sheet>
  );
}
