export const scoreFileKinds = [];
