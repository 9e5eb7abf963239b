import {
  colorsTuple,
  createTheme,
  type CSSVariablesResolver,
  type MantineThemeOverride,
} from '@mantine/core';
import {palettes, type ColorRole, type Colors} from '../../src/constant/colors';

const FONT = "'Plus Jakarta Sans', sans-serif";

/** The colours that Mantine's `color` and `c` props take: each one's fill, text and tint. */
const NAMED: Record<string, [ColorRole, ColorRole, ColorRole]> = {
  brand: ['brand', 'brandText', 'accentTint'],
  accent: ['accentFill', 'accent', 'accentTint'],
  success: ['successFill', 'success', 'successTint'],
  caution: ['caution', 'caution', 'cautionTint'],
  danger: ['dangerFill', 'danger', 'dangerTint'],
  neutral: ['outline', 'neutral', 'neutralTint'],
};

export const createPanelTheme = (closeLabel: string): MantineThemeOverride => {
  const closable = {
    closeButtonProps: {'aria-label': closeLabel, size: 'var(--control-height)', iconSize: 22},
  };
  const titled = {
    title: {fontWeight: 700, fontSize: 18, lineHeight: 1.25, overflowWrap: 'anywhere'},
  };
  return createTheme({
    fontFamily: FONT,
    headings: {fontFamily: FONT, fontWeight: '800'},
    primaryColor: 'brand',
    colors: Object.fromEntries(
      Object.entries(NAMED).map(([name, [fill]]) => [name, colorsTuple(palettes.light[fill])]),
    ),
    defaultRadius: 'md',
    radius: {md: '12px', lg: '16px'},
    respectReducedMotion: true,
    cursorType: 'pointer',
    components: {
      Alert: {defaultProps: {radius: 8}, styles: {root: {border: 0, borderLeft: '4px solid'}}},
      Notification: {
        defaultProps: {radius: 24},
        styles: {
          root: {width: 'fit-content', marginInline: 'auto', paddingInline: '12px 20px'},
          description: {color: 'var(--text)', fontWeight: 600},
        },
      },
      Modal: {
        defaultProps: {...closable, centered: true, xOffset: 8, radius: 'lg', padding: 'lg'},
        styles: titled,
      },
      Drawer: {defaultProps: {...closable, position: 'right', padding: 'lg'}, styles: titled},
    },
  });
};

const variablesOf = (colors: Colors): Record<string, string> => ({
  ...Object.fromEntries(Object.entries(colors).map(([role, value]) => [`--${role}`, value])),
  ...Object.fromEntries(
    Object.entries(NAMED).flatMap(([name, [fill, text, tint]]) =>
      Object.entries({
        filled: colors[fill],
        'filled-hover': `color-mix(in srgb, ${colors[fill]} 85%, black)`,
        light: colors[tint],
        'light-hover': `color-mix(in srgb, ${colors[tint]} 70%, ${colors.card})`,
        'light-color': colors[text],
        outline: colors[text],
        text: colors[text],
      }).map(([variant, value]) => [`--mantine-color-${name}-${variant}`, value]),
    ),
  ),
  '--mantine-color-body': colors.card,
  '--mantine-color-text': colors.text,
  '--mantine-color-dimmed': colors.secondary,
  '--mantine-color-placeholder': colors.secondary,
  '--mantine-color-anchor': colors.accent,
  '--mantine-color-error': colors.danger,
  '--mantine-color-default-border': colors.divider,
});

/** Every role of the palette is also a variable, as in `var(--divider)`. */
export const themeVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {...variablesOf(palettes.light), '--mantine-color-gray-3': palettes.light.divider},
  dark: {
    ...variablesOf(palettes.dark),
    '--mantine-color-dark-4': palettes.dark.divider,
    '--mantine-color-dark-5': palettes.dark.divider,
    '--mantine-color-dark-6': palettes.dark.inset,
    '--mantine-color-dark-7': palettes.dark.card,
    '--mantine-color-dark-8': palettes.dark.page,
  },
});
