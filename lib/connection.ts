import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

export const connectionStore = createStore(() => ({ online: true }));

export const isOnline = () => connectionStore.getState().online;

export const watchConnection = () => {
  // NetInfo's own reachability test would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    const online = isConnected !== false;
    if (online !== isOnline()) connectionStore.setState({ online });
  });
};
