import type { AppLifecycle, Clipboard, LinkOpener } from '../../src/platform/system';

export const browserLifecycle: AppLifecycle = {
  subscribe(event, listener) {
    const handleVisibilityChange = (): void => {
      if (event === (document.hidden ? 'background' : 'foreground')) listener();
    };
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
  },
};

export const browserClipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
};

export const browserLinkOpener: LinkOpener = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
  // A page cannot open the browser's settings.
  async openAppSettings() {
    window.alert('Open the site settings from the icon beside the address bar.');
  },
};
