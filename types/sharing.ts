export type ImageFormat = 'png' | 'jpg';

export type SharedFile = {
  name: string;
  type: 'image/png' | 'application/pdf';
  bytes: Uint8Array<ArrayBuffer>;
};

/**
 * `offered` means that the system's share sheet has closed: phones do not say whether anything was
 * sent. The others happen only in a browser, which opens its sheet only straight after a tap.
 */
export type Handover = 'offered' | 'cancelled' | 'downloaded' | 'needsTap';
