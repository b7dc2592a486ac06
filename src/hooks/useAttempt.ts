import {useToast} from '../context/ToastContext';
import {failureText} from '../utils/failureText';

/** Runs an action that has no form to show its failure in. */
export function useAttempt(): (action: () => Promise<unknown>, done?: string) => Promise<void> {
  const toast = useToast();
  return async (action, done) => {
    try {
      await action();
      if (done) {
        toast.success(done);
      }
    } catch (error) {
      toast.error(failureText(error));
    }
  };
}
