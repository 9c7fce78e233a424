/** A point in time as `Date.prototype.toISOString` writes it. Instants sort as strings. */
export type Instant = string;

/** A calendar date without a time zone: `YYYY-MM-DD`. */
export type LocalDate = string;

/** A 24-hour clock time without a time zone: `HH:mm`. */
export type LocalTime = string;

/** A date and clock time without a time zone: `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

/** The current instant and the device's IANA time zone. Rules receive it instead of a clock. */
export interface CurrentTime {
  now: Instant;
  timeZone: string;
}

/** A half-open interval: `start` is included and `end` is not. */
export interface InstantRange {
  start: Instant;
  end: Instant;
}
