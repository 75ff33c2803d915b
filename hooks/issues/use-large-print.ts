import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Preference = { largePrint: boolean | null };

const usePreference = create<Preference>()(
  persist((): Preference => ({ largePrint: null }), {
    name: 'homefold.large-print',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => ({ largePrint: (stored as Preference | undefined)?.largePrint ?? false }),
    onRehydrateStorage: () => (_, error) => {
      if (error) setLargePrint(false);
    },
  }),
);

/** Null for the moment that it takes to read it from the device. */
export const useLargePrint = () => usePreference(({ largePrint }) => largePrint);

export const setLargePrint = (largePrint: boolean): void => {
  usePreference.setState({ largePrint });
};
