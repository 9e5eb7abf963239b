export const GUTTER = 16;
export const TARGET = 44;
export const CONTROL_HEIGHT = 52;

export const radius = {tag: 8, control: 12, card: 16, pill: 20, sheet: 24};

export const shadow = {
  floating: '0 4px 12px #00000026',
  action: '0 4px 8px #152D5E4D',
};
