export interface Clock {
  /** Returns the current time in UTC milliseconds. */
  getNow(): number;
}
