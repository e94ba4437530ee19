export function createFakeSystemLinks() {
  /** Opened URLs, with `app-settings:` for the system settings. */
  const openedUrls: string[] = [];
  const openUrl = async (url: string) => void openedUrls.push(url);
  return { openUrl, openSettings: () => openUrl('app-settings:'), openedUrls };
}
