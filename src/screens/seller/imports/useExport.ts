import {useServices} from '../../../context/ServicesContext';
import {useAttempt} from '../../../hooks/useAttempt';
import {useCatalogueLinkMutation} from '../../../services/importsApi';

/** Hands the store's catalogue to the browser, which saves it. */
export function useExport(): () => Promise<void> {
  const {openBrowser} = useServices();
  const attempt = useAttempt();
  const [getLink] = useCatalogueLinkMutation();
  return () => attempt(async () => openBrowser((await getLink().unwrap()).url));
}
