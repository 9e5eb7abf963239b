export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const typeScale = {
  micro: {fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15},
  caption: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  secondary: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 19},
  label: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  strong: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  message: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  section: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  header: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  title: {fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 29},
  headline: {fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 35},
} as const;

export type TypeStyle = keyof typeof typeScale;
