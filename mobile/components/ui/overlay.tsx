import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/lib/theme/motion';
import { cn } from '@/lib/utils';
import { raiseToastsTo } from '@/stores/toasts';
import { Modal } from './modal';
import { TapShield } from './single-tap';
import { ToastHost } from './toast-host';

interface OverlayProps {
  open: boolean;
  onClose: () => void;
  label: string;
  className?: string;
  children: ReactNode;
}

/** A modal layer over a scrim. It closes on Android's back, Escape and a tap outside. */
export function Overlay({ open, onClose, label, className, children }: OverlayProps): ReactElement {
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const layerId = useId();
  useEffect(() => (open ? raiseToastsTo(layerId) : undefined), [open, layerId]);
  return (
    <Modal
      visible={open}
      onRequestClose={onClose}
      aria-label={label}
      animationType={reducedMotion ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {/* Not a Pressable, which would take the focus meant for the first control. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          className="absolute inset-0 bg-scrim/60"
        />
        <View
          pointerEvents="box-none"
          onAccessibilityEscape={onClose}
          className={cn('w-full max-w-phone flex-1 self-center', className)}
          style={{ marginTop: insets.top }}
        >
          {children}
          <ToastHost layerId={layerId} screenTop={-insets.top} />
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
