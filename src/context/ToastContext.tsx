import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {AccessibilityInfo} from 'react-native';

interface ToastAction {
  label: string;
  onPress: () => void;
  /** Not offered over a sheet, which would stay in front of the new screen. */
  navigates?: boolean;
}

export interface ToastMessage {
  kind: 'success' | 'error' | 'info';
  title?: string;
  text: string;
  action?: ToastAction;
}

type Toaster = Record<ToastMessage['kind'], (text: string, action?: ToastAction) => void> & {
  show: (message: ToastMessage) => void;
  dismiss: () => void;
};

interface Stage {
  message?: ToastMessage;
  hosts: string[];
  setHosts: Dispatch<SetStateAction<string[]>>;
}

const GLANCE_MS = 3000;
const READ_MS = 6000;

const ToasterContext = createContext<Toaster | undefined>(undefined);
const StageContext = createContext<Stage | undefined>(undefined);

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [message, setMessage] = useState<ToastMessage>();
  const [hosts, setHosts] = useState<string[]>([]);
  const stage = useMemo(() => ({message, hosts, setHosts}), [message, hosts]);
  const toaster = useMemo<Toaster>(
    () => ({
      success: (text, action) => setMessage({kind: 'success', text, action}),
      error: (text, action) => setMessage({kind: 'error', text, action}),
      info: (text, action) => setMessage({kind: 'info', text, action}),
      show: setMessage,
      dismiss: () => setMessage(undefined),
    }),
    [],
  );

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility([message.title, message.text].join('\n').trim());
    const needsReading = message.action || message.kind === 'error';
    const timer = setTimeout(toaster.dismiss, needsReading ? READ_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [message, toaster]);

  return (
    <ToasterContext value={toaster}>
      <StageContext value={stage}>{children}</StageContext>
    </ToasterContext>
  );
}

function provided<Value>(value: Value | undefined): Value {
  if (!value) {
    throw new Error('Toasts need a ToastProvider above them.');
  }
  return value;
}

export function useToast(): Toaster {
  return provided(useContext(ToasterContext));
}

/** The message for a host to draw. A sheet covers the app, so only the topmost host gets it. */
export function useHostedToast(inSheet: boolean): ToastMessage | undefined {
  const {message, hosts, setHosts} = provided(useContext(StageContext));
  const id = useId();
  useEffect(() => {
    setHosts(others => (inSheet ? [...others, id] : [id, ...others]));
    return () => setHosts(all => all.filter(host => host !== id));
  }, [id, inSheet, setHosts]);
  return hosts.at(-1) === id ? message : undefined;
}
