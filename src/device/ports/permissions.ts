export type PermissionName = 'camera' | 'location' | 'notifications';
export type PermissionState = 'granted' | 'denied' | 'unasked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}
