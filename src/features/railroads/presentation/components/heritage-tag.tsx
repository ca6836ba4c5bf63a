import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { Tag } from '@/core/components/tag';

import { strings } from '../../strings';

export function HeritageTag({
  label = strings.heritage,
}: {
  readonly label?: string;
}): ReactNode {
  return <Tag tone="warning" icon={Star} isIconFilled label={label} />;
}
