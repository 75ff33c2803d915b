/** Longest texts, in code points after NFC and trimming. The database holds the same limits. */
export const MaxLength = { paperName: 30, displayName: 20, headline: 40, body: 400 } as const;

export const INVITE_CODE_LENGTH = 8;

export const MemberLimit = { free: 6, plan: 20 } as const;

/** Width of a shared page, in pixels. */
export const ShareWidth = { standard: 1080, high: 2160 } as const;

/** For the pages of a PDF. It is high because they hold small type. */
export const PAGE_JPEG_QUALITY = 0.92;

export const PhotoLimits = {
  longestEdge: { full: 2048, small: 640 },
  jpegQuality: 0.8,
  maxBytes: 5 * 1024 * 1024,
} as const;

export const SEND_ATTEMPTS = 5;

/** The pause after a first failed attempt. Each later pause is twice the one before. */
export const FIRST_PAUSE_MS = 2000;

export const REQUEST_TIMEOUT_MS = 15_000;

/** Auth's own limits: the least is in characters, and the most in bytes. */
export const PasswordLength = { least: 8, most: 72 } as const;
