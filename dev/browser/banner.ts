const SHOWN_MS = 6000;

/** Imitates the notification banner that a phone draws over the app. */
export function showBanner(
  title: string,
  body: string,
  onTap?: () => void,
): void {
  const banner = document.createElement('button');
  const heading = document.createElement('strong');
  heading.append(title);
  banner.append(heading, body);
  banner.className = 'system-banner';
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  document.querySelector('#phone')?.append(banner);
  setTimeout(() => banner.remove(), SHOWN_MS);
}

export const clearBanners = (): void =>
  document.querySelectorAll('.system-banner').forEach(shown => shown.remove());
