import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface SelectableProps extends PressableProps {
  role: 'checkbox' | 'radio' | 'switch';
  selected: boolean;
  onPress: () => void;
}

/** A control with an on state. Browsers expect Space to work on these, and Pressable gives that to buttons only. */
export function Selectable({ selected, ...props }: SelectableProps): ReactElement {
  const keyboardProps = {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      props.onPress();
    },
  };
  return <Pressable aria-checked={selected} {...keyboardProps} {...props} />;
}
