import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useTheme } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { Column, Divider, type LayoutProps } from './layout';

export function Card({ style, ...props }: LayoutProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      {...props}
      style={[
        {
          borderRadius: RADII.card,
          borderWidth: 1,
          borderColor: colors.border,
          backgroundColor: colors.surface,
          overflow: 'hidden',
        },
        style,
      ]}
    />
  );
}

/** A card of rows, with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card paddingX="lg">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
