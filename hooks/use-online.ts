import { useStore } from 'zustand';

import { connectionStore } from '@/lib/connection';

export const useOnline = () => useStore(connectionStore, ({ online }) => online);
