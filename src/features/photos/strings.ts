import type { ErrorMessages } from '@/core/api/error-message';

export const strings = {
  takePhoto: 'Take a photo',
  choosePhoto: 'Choose from library',
  added: 'Photo added',
  unreadable: 'That photo can’t be read. Try another one.',
  libraryDenied: {
    title: 'Photos access is off',
    message:
      'Allow Rollby to see your photos in Settings, or carry on without one.',
  },
  cameraDenied: {
    title: 'Camera access is off',
    message:
      'Allow Rollby to use the camera in Settings, or carry on without a photo.',
  },
  photoLabel: (position: number, count: number): string =>
    `Photo ${position} of ${count}`,
  viewer: {
    position: (position: number, count: number): string =>
      `${position} of ${count}`,
    previous: 'Previous photo',
    next: 'Next photo',
    loadFailed: 'The photo didn’t load.',
  },
  camera: {
    shutter: 'Take picture',
    zoom: 'Zoom',
    zoomLevels: { wide: 'Wide', medium: 'Closer', tele: 'Tele' },
    captureFailed: 'The picture wasn’t taken. Try again.',
    unavailable: {
      title: 'The camera isn’t available',
      message: 'Try again, or go back and choose a photo from your library.',
    },
  },
  uploadErrors: {
    photo_invalid: 'That photo can’t be used. Choose another one.',
    photo_too_large: 'That photo is too large. Choose another one.',
  } satisfies ErrorMessages,
} as const;
