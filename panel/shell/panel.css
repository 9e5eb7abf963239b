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

:root {
  --control-height: 36px;
  /* Keeps what takes the focus clear of the header, and of a bar pinned below. */
  scroll-padding-block: 72px 96px;
}

body {
  background: var(--pageMuted);
  overflow-wrap: break-word;
  text-rendering: geometricPrecision;
}

main {
  outline: none;
}

/* For a thumb. An iPhone zooms in on a field whose text is under 16 points. */
@media screen and ((pointer: coarse) or (max-width: 36em)) {
  :root {
    --control-height: 44px;
  }
  .mantine-Button-root,
  .mantine-Input-input,
  .mantine-Menu-item,
  .mantine-Select-option {
    min-height: var(--control-height);
  }
  .mantine-Input-input {
    font-size: 16px;
  }
  .mantine-Button-label {
    line-height: 1.15;
    white-space: normal;
  }
}

.mantine-Input-wrapper[data-variant='default']:not([data-error]) {
  --input-bd: var(--outline);
  --input-bd-focus: var(--accent);
}
:is(.mantine-Radio-radio, .mantine-Checkbox-input):not(:checked, :disabled) {
  border-color: var(--outline);
}

.mantine-Input-input {
  text-overflow: ellipsis;
}
.mantine-Input-input:focus-within {
  box-shadow: 0 0 0 1px var(--input-bd);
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
    --mantine-color-white: var(--ink);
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
