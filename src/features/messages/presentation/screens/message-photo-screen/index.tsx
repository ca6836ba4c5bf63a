import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { PhotoViewer } from '@/features/photos/presentation/components/photo-viewer';

/** A link without valid dimensions shows the photo as a square. */
const dimensionSchema = z.coerce.number().positive().catch(1);

const paramsSchema = z.object({
  storageKey: z.string(),
  width: dimensionSchema,
  height: dimensionSchema,
});

export function MessagePhotoScreen(): ReactNode {
  const photo = paramsSchema.parse(useLocalSearchParams());
  return <PhotoViewer photos={[photo]} initialIndex={0} />;
}
