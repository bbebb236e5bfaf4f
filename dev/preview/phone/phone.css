:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

body {
  overflow: hidden;
}

/* Scroll indicators take no width on a phone. */
* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input {
  outline: none;
}

/* react-native-safe-area-context measures env() on this element; a page cannot set env(). */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/*
 * A covered screen keeps its layout on a phone. With React Navigation's
 * `display: none`, its list would measure empty rows and mount all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Without this a browser scrolls when a touch drags the handle. */
[data-testid='drag-handle'] {
  touch-action: none;
}

[data-scaled-text] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: light-dark(#111827, #f3f4f6);
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 3px;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.6) 0 calc(var(--inset-top) * 0.85);
  font: min(16px, calc(var(--inset-top) * 0.62)) Archivo-SemiBold;
}

/* Generated content keeps the status bar out of text queries. */
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.status-bar i::before {
  content: attr(data-glyph);
  font: 1em MaterialDesignIcons;
}

.home-indicator {
  position: absolute;
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.web-view {
  flex: 1;
  padding: 24px;
  font: 15px Lato-Regular;
  overflow-wrap: anywhere;
}
