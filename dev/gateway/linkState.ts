/** `dead` shows signal and carries nothing. `failing` answers every write and upload with an error. */
export const LINK_MODES = ['good', 'weak', 'dead', 'failing', 'airplane'] as const;
export type LinkMode = (typeof LINK_MODES)[number];

export interface LinkState {
  mode: LinkMode;
  /** The signal drops for a moment when the next upload is half sent. */
  cutNextUpload: boolean;
}

export const LINK_PATH = '/controls/link';
