import type {ComponentType, Ref} from 'react';

export interface Shutter {
  /** Resolves to a temporary JPEG of at most 1,600 px a side. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onError(error: unknown): void;
}

export interface ScannerProps {
  /** Fires for every frame that shows a QR code. */
  onScan(value: string): void;
  onError(error: unknown): void;
}

export const PHOTO_PIXELS = 1600;

/** Both views fill their parent, and run while mounted. */
export interface Camera {
  Viewfinder: ComponentType<ViewfinderProps>;
  Scanner: ComponentType<ScannerProps>;
}
