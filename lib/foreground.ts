import { AppState, Platform } from 'react-native';

import { keepTokenFresh } from '@/lib/supabase';

/** On phones only: in a browser, React Query and Supabase each watch the tab for themselves. */
export const watchForeground = (onChange: (inForeground: boolean) => void) => {
  if (Platform.OS === 'web') return () => {};
  const subscription = AppState.addEventListener('change', (state) => {
    onChange(state === 'active');
    void keepTokenFresh(state === 'active');
  });
  return () => subscription.remove();
};
