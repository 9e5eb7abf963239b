/** What the controls can hold in front of the camera. Any other `codeInView` is taken as it is. */
export const PROPS = {
  stationPoster: 'The station poster',
  replacedPoster: 'A replaced poster',
  wrongCode: 'A wrong code',
};

export type Prop = keyof typeof PROPS;

/** Followed by a company's id, it answers with each prop's QR value. */
export const PROPS_PATH = '/controls/posters';

/** A company that never replaced its code has no replaced poster. */
export type PropValues = Record<Prop, string | null>;

export const isProp = (name: string): name is Prop => Object.hasOwn(PROPS, name);
