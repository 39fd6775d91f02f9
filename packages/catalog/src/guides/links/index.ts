/** A separate entry point, so that an item's page can link to guides without loading them. */
import guideLinks from '../../../data/guides/links.json' with { type: 'json' };
import type { Guide } from '../types.ts';

export function listItemGuideLinks(itemId: string): Pick<Guide, 'id' | 'title'>[] {
  return guideLinks.filter((link) => link.itemIds.includes(itemId));
}
