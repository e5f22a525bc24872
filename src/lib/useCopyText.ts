import { describeError } from '@/lib/api/errorMessages';
import { useServices } from '@/services/ServicesContext';
import { showSnackbar } from '@/stores/snackbarStore';

/** Returns the function that copies text to the clipboard and reports the result in a snackbar. */
export function useCopyText(successMessage: string): (text: string) => Promise<void> {
  const { sharing } = useServices();
  return async (text) => {
    try {
      await sharing.copyText(text);
      showSnackbar(successMessage);
    } catch (error) {
      showSnackbar(describeError(error));
    }
  };
}
