import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { Tag } from '@/core/components/tag';

import { strings } from '../../strings';
import { formatHeritageName } from '../format-heritage-name';

interface HeritageTagProps {
  /** The unit's paint scheme, whose name becomes a label of at most two lines. */
  readonly scheme?: string | null;
  readonly label?: string;
}

export function HeritageTag({
  scheme,
  label = scheme ? formatHeritageName(scheme) : strings.heritage,
}: HeritageTagProps): ReactNode {
  return (
    <Tag
      tone="warning"
      icon={Star}
      isIconFilled
      label={label}
      numberOfLines={scheme ? 2 : undefined}
    />
  );
}
