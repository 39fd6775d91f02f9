/** React Navigation keeps the fragment in the address, but does not pass it to the route. */
export function getPageFragment(): string {
  return location.hash.slice(1);
}
