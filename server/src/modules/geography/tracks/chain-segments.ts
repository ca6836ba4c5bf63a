import { orderBy } from 'es-toolkit';

interface Segment {
  readonly startKey: string;
  readonly endKey: string;
  readonly lengthMi: number;
}

export interface ChainLink<Item> {
  readonly segment: Item;
  /** Whether the chain runs from the segment's end to its start. */
  readonly isReversed: boolean;
}

/**
 * Joins segments end to end, so that the map mounts few polylines. Each
 * segment is in exactly one chain; at a junction the longest one continues it.
 */
export function chainSegments<Item extends Segment>(
  segments: readonly Item[]
): ChainLink<Item>[][] {
  const unchainedSegments = new Set(orderBy(segments, ['lengthMi'], ['desc']));
  const segmentsByKey = new Map<string, Item[]>();
  for (const segment of unchainedSegments) {
    for (const key of [segment.startKey, segment.endKey]) {
      segmentsByKey.set(key, [...(segmentsByKey.get(key) ?? []), segment]);
    }
  }

  const takeLinksFrom = (firstKey: string): ChainLink<Item>[] => {
    const links: ChainLink<Item>[] = [];
    let key = firstKey;
    for (;;) {
      const segment = segmentsByKey
        .get(key)
        ?.find((candidate) => unchainedSegments.has(candidate));
      if (!segment) return links;
      unchainedSegments.delete(segment);
      const isReversed = segment.startKey !== key;
      links.push({ segment, isReversed });
      key = isReversed ? segment.startKey : segment.endKey;
    }
  };

  const chains: ChainLink<Item>[][] = [];
  for (const segment of unchainedSegments) {
    unchainedSegments.delete(segment);
    const followingLinks = takeLinksFrom(segment.endKey);
    const precedingLinks = takeLinksFrom(segment.startKey)
      .map((link) => ({ ...link, isReversed: !link.isReversed }))
      .reverse();
    chains.push([
      ...precedingLinks,
      { segment, isReversed: false },
      ...followingLinks,
    ]);
  }
  return chains;
}
