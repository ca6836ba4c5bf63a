import { readPhotoOrigin } from './exif';

describe('time', () => {
  test.each([
    ['-05:00', '2027-01-09T21:25:00.000Z'],
    ['-08:00', '2027-01-10T00:25:00.000Z'],
  ])(
    'applies the offset %s, whatever the device time zone',
    (offset, expected) => {
      const { takenAt } = readPhotoOrigin({
        DateTimeOriginal: '2027:01:09 16:25:00',
        OffsetTimeOriginal: offset,
      });

      expect(takenAt.toISOString()).toBe(expected);
    }
  );

  test('uses the device time zone when there is no offset', () => {
    const { takenAt } = readPhotoOrigin({
      DateTimeOriginal: '2027:07:09 16:25:00',
    });

    expect(takenAt.toISOString()).toBe('2027-07-09T20:25:00.000Z');
  });

  test.each([
    ['3 minutes older', '2027:01:10', '00:22:00', '2027-01-10T00:25:00.000Z'],
    ['from another day', '2027:01:02', '00:22:00', '2027-01-09T21:25:00.000Z'],
    ['malformed', '', '', '2027-01-09T21:25:00.000Z'],
  ])(
    'without an offset, a GPS time that is %s (%j, %j) gives %s',
    (_name, GPSDateStamp, GPSTimeStamp, expected) => {
      const { takenAt } = readPhotoOrigin({
        DateTimeOriginal: '2027:01:09 16:25:00',
        GPSDateStamp,
        GPSTimeStamp,
      });

      expect(takenAt.toISOString()).toBe(expected);
    }
  );

  test('is absent when the camera clock was never set', () => {
    expect(
      readPhotoOrigin({ DateTimeOriginal: '0000:00:00 00:00:00' }).takenAt
    ).toBeNull();
  });
});

describe('position', () => {
  test.each([83.409, -83.409])('reads longitude %d W as west', (longitude) => {
    const exif = {
      GPSLatitude: 41.153,
      GPSLongitude: longitude,
      GPSLongitudeRef: 'W',
    };

    expect(readPhotoOrigin(exif).position).toEqual({
      lat: 41.153,
      lng: -83.409,
    });
  });

  test.each([{}, { GPSLatitude: 0, GPSLongitude: 0 }])(
    'is absent for %j',
    (exif) => {
      expect(readPhotoOrigin(exif).position).toBeNull();
    }
  );
});
