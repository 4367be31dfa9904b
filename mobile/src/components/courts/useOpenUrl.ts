import { useAdapters } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../ui/toast';

function showOpenFailure() {
  showToast('Couldn’t open your browser. Try again.', { isError: true });
}

export function useOpenUrl(): (url: string) => void {
  return useAction(useAdapters().links.openUrl, showOpenFailure).run;
}
