import {type ReactElement, useLayoutEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';

/** A row's size can be reported after the row has gone or moved, which makes FlashList throw. */
export function ListCell({onLayout, ...props}: ViewProps): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => latest.current?.(event)} />;
}
