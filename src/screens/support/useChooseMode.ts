import type {ChatMode} from '../../../models/chat';
import {useAttempt} from '../../hooks/useAttempt';
import {useChooseChatModeMutation} from '../../services/supportApi';

/** Asks for a person, or goes back to the assistant. */
export function useChooseMode(): (mode: ChatMode, onChosen?: () => void) => Promise<void> {
  const attempt = useAttempt();
  const [choose] = useChooseChatModeMutation();
  return (mode, onChosen) => attempt(() => choose({mode}).unwrap().then(onChosen));
}
