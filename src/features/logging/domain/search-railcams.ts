import { words } from 'es-toolkit';

import type { Output } from '@/core/api/types';

type Railcams = Output<'listRailcams'>['items'];

/** Each word of `text` must occur in the name, the town or the state. */
export function searchRailcams(railcams: Railcams, text: string): Railcams {
  const searchWords = words(text.toLowerCase());
  return railcams.filter(({ name, town, state }) => {
    const description = `${name} ${town} ${state}`.toLowerCase();
    return searchWords.every((word) => description.includes(word));
  });
}
