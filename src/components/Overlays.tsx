import type {ReactElement, ReactNode} from 'react';
import {MenuProvider} from 'react-native-popup-menu';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ToastProvider} from '../context/ToastContext';
import {ToastHost} from './ToastHost';

/** Lets ⋮ menus and toasts appear over its children. */
export function Overlays({children}: {children: ReactNode}): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <ToastProvider>
      <MenuProvider backHandler customStyles={{safeArea: {paddingTop: top, paddingBottom: bottom}}}>
        {children}
        <ToastHost />
      </MenuProvider>
    </ToastProvider>
  );
}
