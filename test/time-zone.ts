/** Changes the process's IANA time zone, as when a phone travels. It is reset after each test. */
export function setTimeZone(timeZone) {
  globalThis.setHostTimeZone(timeZone);
}
