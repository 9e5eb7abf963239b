/** The mark: two chevrons that read as a V and as a road ahead, on a 48-point square. */
export const MARK_PATHS = ['M13 21 24 36 35 21', 'M18.5 13 24 20.5 29.5 13'];
