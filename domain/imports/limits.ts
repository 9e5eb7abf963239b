export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MB = 10;
export const MAX_UNPACKED_MB = 100;
export const MAX_ROWS = 20_000;
export const MAX_COLUMNS = 500;
/** Counted over every sheet, up to each one's last row and column, since a reader fills the gaps. */
export const MAX_CELLS = 4_000_000;
/** How many filled rows may stand above a header. */
export const MAX_TITLE_ROWS = 50;
/** A day's routes, shifts and notices are one commit, which Firestore holds to 10 MiB. */
export const MAX_ROUTES_A_DAY = 1500;
