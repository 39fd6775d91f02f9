export async function shareMessage(message: string): Promise<boolean> {
  if (!('share' in navigator)) return false;
  try {
    await navigator.share({ text: message });
    return true;
  } catch (error) {
    // AbortError: the player closed the sheet.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}
