import type { ComponentType } from 'react';

import type { ThemePreference } from '../theme/theme-preference';
import type { LocationService } from './location';
import type { MapViewComponent } from './map-view';
import type { CameraService, JpegEncoder, PhotoLibraryService } from './photos';
import type { PushService } from './push';
import type { SocialSignInProvider } from './sign-in';
import type { FileStorage, SecureStorage } from './storage';

export interface NetworkService {
  /**
   * Reports the current state, then each change.
   *
   * @returns A function that unsubscribes.
   */
  readonly subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export interface DateTimePickerProps {
  readonly mode: 'datetime' | 'time';
  readonly value: Date;
  readonly isDisabled?: boolean;
  readonly onChange: (value: Date) => void;
  readonly accessibilityLabel: string;
}

interface SharedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

export interface ShareService {
  readonly shareText: (text: string) => Promise<void>;
  readonly shareFile: (file: SharedFile) => Promise<void>;
}

/** The services that differ between a phone, the browser preview and a test. */
export interface AppServices {
  /** The server's address, without a trailing slash. */
  readonly apiUrl: string;
  /** Where people who cannot sign in reach the team. */
  readonly supportEmail?: string;
  readonly secureStorage: SecureStorage;
  readonly files: FileStorage;
  readonly network: NetworkService;
  readonly location: LocationService;
  readonly camera: CameraService;
  readonly photoLibrary: PhotoLibraryService;
  readonly encodeJpeg: JpegEncoder;
  readonly push: PushService;
  readonly share: ShareService;
  /** The providers that this build and this device support. */
  readonly socialSignInProviders: readonly SocialSignInProvider[];
  readonly openSystemSettings: () => void;
  /** Applies the theme to system UI: keyboard, pickers and system bars. */
  readonly setSystemColorScheme: (preference: ThemePreference) => void;
  readonly reportError: (error: unknown) => void;
  readonly MapView: MapViewComponent;
  /** An inline control that shows `value` and lets the user change it. */
  readonly DateTimePicker: ComponentType<DateTimePickerProps>;
  readonly AdSlot: ComponentType;
  /** Further controls for the sign-in screen, below the providers. */
  readonly SignInShortcuts?: ComponentType;
}
