import { Dimensions } from 'react-native';

declare global {
  /** Set by the end-to-end tests, which then dispatch a resize event. */
  var e2eFontScale: number | undefined;
}

/**
 * Makes `useWindowDimensions` return `e2eFontScale`, since a browser always reports 1. It must be
 * called before the first render, so that its listener precedes those of the components.
 */
export function overrideBrowserFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = globalThis.e2eFontScale ?? 1;
  });
}
