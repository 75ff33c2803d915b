// A phone runs one copy of the app, so there is nobody to take turns with.

export const acrossTabs = <T>(_name: string, work: () => Promise<T>) => work();

export const watchOtherTabs = (_prefix: string, _onChange: () => void) => () => {};
