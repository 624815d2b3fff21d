export type PermissionName = 'camera' | 'microphone' | 'photoLibraryAdd';

/** `unavailable` means that the device lacks the hardware, so Settings cannot help. */
export type PermissionStatus = 'granted' | 'denied' | 'unavailable';

export interface PermissionService {
  /** Shows the system prompt unless the user has already decided. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
