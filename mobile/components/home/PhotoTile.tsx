import { type ReactElement, useState } from 'react';
import { NamedPhoto } from '@/components/check-ins/NamedPhoto';
import { PhotoViewer } from '@/components/check-ins/PhotoViewer';
import { SingleTap } from '@/components/ui/single-tap';
import type { ShownCheckIn } from '@/lib/hooks/check-ins/useCheckInsOn';
import { cn } from '@/lib/utils';

interface PhotoTileProps {
  checkIn: ShownCheckIn;
  label: string;
  author?: string;
  /** Gives it a width and a height. */
  className: string;
}

export function PhotoTile({ checkIn, label, author, className }: PhotoTileProps): ReactElement {
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <SingleTap
        role="button"
        aria-label={label}
        onPress={() => setEnlarged(true)}
        className={cn('active:opacity-80', className)}
      >
        <NamedPhoto checkIn={checkIn} name={author} />
      </SingleTap>
      {enlarged && <PhotoViewer checkIn={checkIn} author={author} onClose={() => setEnlarged(false)} />}
    </>
  );
}
