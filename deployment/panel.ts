import type {Platform} from '../src/services/createServices';

/** Hand in your `MediaStore` here: see docs/deploying.md. */
export const panelPorts: Pick<Platform, 'createMediaStore'> = {};
