:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A phone with a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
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
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures those values. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* Black over a light background and white over a dark one. */
.system-bar {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(50);
}

.clock,
.status-icons {
  top: calc(var(--inset-top) * 0.58 - 7px);
  height: 13px;
}

.clock {
  left: calc(var(--inset-top) * 0.8);
  width: 32px;
  mask: url('./clock.svg') no-repeat;
}

.status-icons {
  right: calc(var(--inset-top) * 0.6);
  width: 67px;
  mask: url('./status-icons.svg') no-repeat;
}

.home-indicator {
  bottom: 4px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}
