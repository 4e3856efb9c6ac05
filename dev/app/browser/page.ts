/** A native multiline `TextInput` grows with its text. A `textarea` needs this style to do so. */
function enableTextAreaGrowth(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}

/** Returns keyboard focus to the control that opened a dialog, once the dialog has closed. */
function restoreFocusAfterDialogs(): void {
  let openers: HTMLElement[] = [];

  document.addEventListener('focusin', ({ target, relatedTarget }) => {
    const isDialog = target instanceof HTMLElement && target.ariaModal === 'true';
    if (isDialog && relatedTarget instanceof HTMLElement) openers.push(relatedTarget);
  });

  new MutationObserver(() => {
    openers = openers.filter((opener) => opener.isConnected);
    const opener = openers.at(-1);
    if (!opener || opener.closest('[inert]') || document.activeElement !== document.body) return;
    openers.pop();
    opener.focus();
  }).observe(document.body, { childList: true, subtree: true, attributeFilter: ['inert'] });
}

export function configureBrowserPage(): void {
  enableTextAreaGrowth();
  restoreFocusAfterDialogs();
}
