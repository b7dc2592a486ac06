import {type ComponentType, type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../models/money';
import type {ReturnAction} from '../../../../models/returnFlow';
import type {ReturnRequest} from '../../../../models/returns';
import {BottomBar, Button} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useToast} from '../../../context/ToastContext';
import {useMovedOnToast} from '../useMovedOnToast';

/** In the order of their buttons. */
const variants = {
  withdraw: 'dangerOutline',
  reject: 'dangerOutline',
  dispute: 'dangerOutline',
  appeal: 'main',
  approve: 'main',
  receive: 'main',
  restock: 'main',
} as const satisfies Record<ReturnAction, string>;

/** What an action's own sheet is given. */
export interface ActionProps {
  id: string;
  /** Props for a `ConfirmSheet`. */
  sheet: {
    visible: boolean;
    danger: boolean;
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel: string;
    onClose: () => void;
  };
  /** Follows the action's call: closes the sheet and says so, or rejects as the call did. */
  follow: (call: {unwrap: () => Promise<unknown>}) => Promise<void>;
}

interface Props {
  request: ReturnRequest;
  sheets: Partial<Record<ReturnAction, ComponentType<ActionProps>>>;
  /** A button to follow those of the actions. */
  children?: ReactNode;
}

/** A button for each thing that can be done now. Sheets stay mounted, so closing one loses nothing. */
export function ReturnActions({request, sheets, children}: Props): ReactElement | null {
  const {t} = useTranslation();
  const toast = useToast();
  const sayIfMovedOn = useMovedOnToast();
  const online = useOnline();
  const [asking, setAsking] = useState<ReturnAction>();
  const offered = (Object.keys(variants) as ReturnAction[]).filter(action =>
    request.actions.includes(action),
  );

  function propsOf(action: ReturnAction): ActionProps {
    return {
      id: request.id,
      sheet: {
        visible: asking === action,
        danger: variants[action] === 'dangerOutline',
        title: t(`returns.actions.${action}.title`),
        message: t(`returns.actions.${action}.message`, {amount: formatVnd(request.refundVnd)}),
        confirmLabel: t(`returns.actions.${action}.confirm`),
        cancelLabel: t('returns.notNow'),
        onClose: () => setAsking(undefined),
      },
      async follow(call) {
        await call.unwrap().catch(sayIfMovedOn);
        setAsking(undefined);
        toast.success(t(`returns.actions.${action}.done`));
      },
    };
  }

  return offered.length > 0 ? (
    <BottomBar>
      {offered.map(action => (
        <Button
          key={action}
          fill
          // Goods that have not been sent can still come back by hand, but seldom do.
          variant={
            action === 'receive' && request.stage === 'to_send' ? 'outline' : variants[action]
          }
          label={t(`returns.actions.${action}.label`)}
          disabled={!online}
          onPress={() => setAsking(action)}
        />
      ))}
      {children}
      {offered.map(action => {
        const ActionSheet = sheets[action];
        return ActionSheet && <ActionSheet key={action} {...propsOf(action)} />;
      })}
    </BottomBar>
  ) : null;
}
