import { corner, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

const SHOWN_MS = 60_000;
const LOOK = `
  position: fixed; inset: ${space.small}px ${space.small}px auto; padding: ${space.card}px;
  border: 0; border-radius: ${corner.card}px; background: ${palette.navy}; color: ${palette.page};
  font: 15px/22px sans-serif; text-align: left; white-space: pre-line; cursor: pointer;`;

export function withdrawBanners(): void {
  document.querySelectorAll('[data-testid=notification]').forEach((banner) => banner.remove());
}

export function showBanner(title: string, body: string, onTap: () => void): void {
  withdrawBanners();
  const banner = document.body.appendChild(document.createElement('button'));
  banner.dataset.testid = 'notification';
  banner.style.cssText = LOOK;
  banner.textContent = `${title}\n${body}`;
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  setTimeout(() => banner.remove(), SHOWN_MS);
}
