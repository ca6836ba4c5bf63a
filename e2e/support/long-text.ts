/** 80 characters, the limit of a roster entry's text fields. */
export const LONG_ROSTER_TEXT =
  'Central Railroad of New Jersey heritage, with the Statue of Liberty on each side';

/** The free-text fields of a sighting, each at its limit. */
export const LONG_SIGHTING_TEXT = {
  railcamName: 'Depot museum east cam '.repeat(4).slice(0, 80),
  symbol: 'W'.repeat(30),
  note: 'Held for a meet at the diamond. '.repeat(16).slice(0, 500),
};

export const LONG_LOCALITY = '12 mi NW of Truth or Consequences, NM';

/** 20 characters, the limit of a handle, with the widest letters. */
export const LONG_HANDLE = 'MMMM_WWWW_heritage_1';
