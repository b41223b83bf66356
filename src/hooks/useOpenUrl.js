import { useDialogs } from '../context/dialogs';
import { useServices } from '../context/services';

/** Returns a function that opens a URL outside the app and reports a failure in a toast. */
export function useOpenUrl() {
  const { links } = useServices();
  const { showToast } = useDialogs();
  return (url) => links.openUrl(url).catch(() => showToast("We couldn't open that link."));
}
