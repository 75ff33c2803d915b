/** A calendar day with no time or zone, as `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = string;

/** A moment, as ISO 8601 with an offset. */
export type Instant = string;
