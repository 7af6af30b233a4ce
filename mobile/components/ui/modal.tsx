import {
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { type ModalProps, Modal as NativeModal, StyleSheet, View } from 'react-native';

type Layer = Pick<ModalProps, 'children' | 'onRequestClose'>;
type SetLayers = Dispatch<SetStateAction<ReadonlyMap<string, Layer>>>;

const OuterModal = createContext<SetLayers | null>(null);

function Cover({ isTop, children }: { isTop: boolean; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden={!isTop} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function Outer({ children, onRequestClose, ...props }: ModalProps): ReactElement {
  const [inner, setInner] = useState<ReadonlyMap<string, Layer>>(new Map());
  const layers: [string, Layer][] = [['outer', { children, onRequestClose }], ...inner];
  const top = layers.at(-1)?.[1];
  return (
    <NativeModal {...props} onRequestClose={top?.onRequestClose}>
      <OuterModal value={setInner}>
        {layers.map(([id, layer]) => (
          <Cover key={id} isTop={layer === top}>
            {layer.children}
          </Cover>
        ))}
      </OuterModal>
    </NativeModal>
  );
}

function Inner({ children, onRequestClose, setLayers }: Layer & { setLayers: SetLayers }): null {
  const id = useId();
  useLayoutEffect(
    () => setLayers((layers) => new Map(layers).set(id, { children, onRequestClose })),
    [id, children, onRequestClose, setLayers],
  );
  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([key]) => key !== id))),
    [id, setLayers],
  );
  return null;
}

/**
 * A modal inside another is drawn as a layer of the outer one. When two native modals close at once,
 * iOS dismisses only the inner, and what is left of the outer takes every touch.
 */
export function Modal(props: ModalProps): ReactElement | null {
  const setLayers = use(OuterModal);
  if (!setLayers) return <Outer {...props} />;
  return props.visible ? <Inner {...props} setLayers={setLayers} /> : null;
}
