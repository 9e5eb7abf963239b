export const PROJECT_ID = 'demo-vanward';
export const HOST = '127.0.0.1';
/** Every sample and test account's. */
export const PASSWORD = 'vanward-sample';
export const SAMPLE_STATION = {lat: 41.8339, lng: -87.7204};
