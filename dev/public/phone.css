/* Makes the app's page behave like a phone screen. */
:root {
  --safe-area-insets: 47px 0 34px;
  color-scheme: dark;
  background: #0b0b0d;
}

@media (orientation: landscape) {
  :root {
    --safe-area-insets: 0 47px 21px;
  }
}

/* A small phone has a status bar, but neither a notch nor a home indicator. */
@media (orientation: portrait) and (max-height: 700px) {
  :root {
    --safe-area-insets: 24px 0 0;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* A desktop browser reports no insets, so they are set on the element that the safe-area provider measures. */
body > div[style*='safe-area-inset'] {
  padding: var(--safe-area-insets) !important;
}

.app * {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

.app :is(input, textarea):focus {
  outline: none;
}

.app .system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

/* The camera cutout and the home indicator. */
@media (orientation: portrait) and (min-height: 701px) {
  .app .system-bars::before,
  .app .system-bars::after {
    content: '';
    position: absolute;
    left: 50%;
    translate: -50%;
    border-radius: 16px;
  }

  .app .system-bars::before {
    top: 10px;
    width: 116px;
    height: 32px;
    background: #000;
  }

  .app .system-bars::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #f4f4f6;
  }
}

.date-time-field {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: #26262b;
  color: #f4f4f6;
  font:
    15px Inter_600SemiBold,
    system-ui,
    sans-serif;
}

/* A covered screen keeps its layout, as on a phone. Without one, a list measures empty rows and mounts all of them. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls a view with hidden overflow to reveal an element, which would displace the sheet. A phone does not. */
#root div:has([aria-label='Tool panel']) {
  overflow: clip !important;
}
