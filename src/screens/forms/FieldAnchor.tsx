import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import {View} from 'react-native';

export const RevealContext = createContext<((field: View | null) => void) | null>(null);

interface Props {
  ref: Ref<{focus: () => void}>;
  children: ReactNode;
}

/** A form focuses its first wrong field. One that takes no typing is scrolled into view instead. */
export function FieldAnchor({ref, children}: Props): ReactElement {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useImperativeHandle(ref, () => ({focus: () => reveal?.(view.current)}));
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
