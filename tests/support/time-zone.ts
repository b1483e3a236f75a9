/** Sets the local time zone until the current test ends. Available in `*.test.ts` files. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}
