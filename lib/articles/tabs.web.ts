// A browser's tabs share their storage.

/** Plain HTTP has no locks. Two tabs may then send the same draft, which is safe to repeat. */
export const acrossTabs = <T>(name: string, work: () => Promise<T>) =>
  isSecureContext ? navigator.locks.request(name, work) : work();

/** Reports when another tab changes a row whose key starts with the prefix. */
export const watchOtherTabs = (prefix: string, onChange: () => void) => {
  const check = ({ key }: StorageEvent) => {
    if (key?.startsWith(prefix)) onChange();
  };
  addEventListener('storage', check);
  return () => removeEventListener('storage', check);
};
