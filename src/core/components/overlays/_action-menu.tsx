import type { ReactNode } from 'react';

import { strings } from '../../i18n/strings';
import { useStoreApi, useStoreState } from '../../stores/use-store';
import { Button } from '../button';
import { Column } from '../layout';
import { ListRow } from '../list-row';
import { Text } from '../text';
import { ModalSurface } from './_modal-surface';
import { overlayStore } from './use-overlays';

export function ActionMenu(): ReactNode {
  const store = useStoreApi(overlayStore);
  const menu = useStoreState(overlayStore, (state) => state.menu);
  if (!menu) return null;

  const closeMenu = (): void => store.setState({ menu: null });
  return (
    <ModalSurface
      position="bottom"
      onClose={closeMenu}
      footer={
        <Button label={strings.cancel} variant="neutral" onPress={closeMenu} />
      }
    >
      {menu.title !== undefined && (
        <Text role="heading" variant="sectionTitle">
          {menu.title}
        </Text>
      )}
      <Column>
        {menu.items.map((item) => (
          <ListRow
            key={item.label}
            title={item.label}
            icon={item.icon}
            tone={item.isDestructive ? 'error' : 'primary'}
            requiresNetwork={item.requiresNetwork}
            trailing={null}
            onPress={() => {
              closeMenu();
              item.onPress();
            }}
          />
        ))}
      </Column>
    </ModalSurface>
  );
}
