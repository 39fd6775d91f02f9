// react-native-web implements announceForAccessibility as a no-op, so this uses a live region.
const liveRegion = document.createElement('div');
liveRegion.setAttribute('role', 'status');
liveRegion.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%);contain:strict';
document.body.append(liveRegion);

export function announceMessage(message: string): void {
  liveRegion.replaceChildren(message);
}
