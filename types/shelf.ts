export type ShelvedFile = { name: string; size: number; savedAt: number };

/** A flat folder of JPEG files on the device. */
export type Shelf = {
  put(name: string, bytes: ArrayBuffer): Promise<void>;
  read(name: string): Promise<ArrayBuffer | null>;
  /** An address that an image view can show. It may change between launches, so never store it. */
  uriOf(name: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  list(): Promise<ShelvedFile[]>;
};

/** The system may empty a `purgeable` shelf when the device is short of space. */
export type OpenShelf = (folder: string, options: { purgeable: boolean }) => Shelf;
