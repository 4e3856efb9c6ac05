/** Browser context options for the smallest supported phone. `text-size-adjust` needs `isMobile`. */
export const SMALL_PHONE = { viewport: { width: 320, height: 640 }, isMobile: true };

/**
 * An init script that emulates a system font scale of 200%. react-native-web ignores
 * `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from each element's React props.
 */
export function emulateLargeText() {
  const FONT_SCALE = 2;

  function findFontScaleLimit(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const props = fiber.memoizedProps ?? {};
      if (props.allowFontScaling === false) return 1;
      if (props.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    // react-native-svg never scales its text.
    return element instanceof SVGSVGElement ? 1 : undefined;
  }

  function setFontScale(element, scale) {
    element.style.textSizeAdjust = `${Math.min(scale, FONT_SCALE) * 100}%`;
  }

  new MutationObserver((mutations) => {
    setFontScale(document.documentElement, FONT_SCALE);
    const addedElements = mutations
      .flatMap((mutation) => [...mutation.addedNodes])
      .filter((node) => node instanceof Element)
      .flatMap((element) => [element, ...element.querySelectorAll('*')]);
    for (const element of addedElements) {
      const limit = findFontScaleLimit(element);
      if (limit) setFontScale(element, limit);
    }
  }).observe(document, { childList: true, subtree: true });
}
