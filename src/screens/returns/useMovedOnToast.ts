import {useToast} from '../../context/ToastContext';
import {failureText} from '../../utils/failureText';
import {refusalOf} from '../../utils/refusalOf';

/** A `catch` for a sheet that goes, with any message in it, once its return has moved on. */
export function useMovedOnToast(): (failure: unknown) => never {
  const toast = useToast();
  return failure => {
    if (refusalOf(failure)?.code === 'return_moved_on') {
      toast.error(failureText(failure));
    }
    throw failure;
  };
}
