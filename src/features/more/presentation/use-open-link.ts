import { openURL } from 'expo-linking';

import { useToastStore } from '@/core/feedback/toast-store';
import { strings } from '@/core/i18n/strings';

export function useOpenLink(): (url: string) => void {
  const toastStore = useToastStore();
  return (url) => {
    openURL(url).catch(() =>
      toastStore.setState({ toast: { message: strings.more.linkFailed } })
    );
  };
}
