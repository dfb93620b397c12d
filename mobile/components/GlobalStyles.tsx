/** Only the browser needs global styles. */
export function GlobalStyles() {
  return null;
}
