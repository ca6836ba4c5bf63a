/** 80 characters, the limit of a roster entry's text fields. */
export const LONG_ROSTER_TEXT =
  'Central Railroad of New Jersey heritage, with the Statue of Liberty on each side';

export const LONG_LOCALITY = '12 mi NW of Truth or Consequences, NM';

/** 20 characters, the limit of a handle, with the widest letters. */
export const LONG_HANDLE = 'MMMM_WWWW_heritage_1';
