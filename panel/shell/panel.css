@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  src: url('../../src/assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 500 600;
  src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 800;
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

body {
  background: var(--pageMuted);
  text-rendering: geometricPrecision;
}

.mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--outline);
}
:is(.mantine-Radio-radio, .mantine-Checkbox-input):not(:checked, :disabled) {
  border-color: var(--outline);
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 1000;
}
.skip-link:not(:focus) {
  transform: translateY(-200%);
}

@media print {
  /* Paper is light whatever the screen's theme. */
  :root {
    color-scheme: light !important;
  }
  body {
    --mantine-color-body: var(--paper);
    --mantine-color-text: var(--ink);
    --mantine-color-dimmed: var(--ink);
    background: none;
    color: var(--ink);
  }
  .no-print,
  .mantine-Notifications-root {
    display: none !important;
  }
  main {
    min-height: 0 !important;
    padding: 0 !important;
    transition: none !important;
  }
}
