import { type ReactElement, createContext, use, useEffect, useState } from 'react';
import { type ModalProps, Modal as WebModal } from 'react-native';

const CoverOuter = createContext<((covered: boolean) => void) | null>(null);

/** Hides a covered modal from screen readers, to which react-native-web leaves it without a role. */
export function Modal({ children, ...props }: ModalProps): ReactElement {
  const [covered, setCovered] = useState(false);
  const coverOuter = use(CoverOuter);

  useEffect(() => {
    if (!props.visible) return;
    coverOuter?.(true);
    return () => coverOuter?.(false);
  }, [props.visible, coverOuter]);

  return (
    <WebModal aria-hidden={covered} {...props}>
      <CoverOuter value={setCovered}>{children}</CoverOuter>
    </WebModal>
  );
}
