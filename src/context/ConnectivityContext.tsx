import {createContext, useContext, type ReactElement, type ReactNode} from 'react';

const ConnectivityContext = createContext(true);

interface Props {
  online: boolean;
  children: ReactNode;
}

export function ConnectivityProvider({online, children}: Props): ReactElement {
  return <ConnectivityContext value={online}>{children}</ConnectivityContext>;
}

export function useOnline(): boolean {
  return useContext(ConnectivityContext);
}
