/** A phone has no page address. There, a link's fragment arrives as a route param. */
export function getPageFragment(): string {
  return '';
}
