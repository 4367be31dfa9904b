import { useState } from 'react';

import { CardList } from './Card';
import { IconTile, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useCloseSheet } from './useSheetState';

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function MenuItems({ items }: { items: readonly MenuItem[] }) {
  const closeSheet = useCloseSheet();
  return (
    <CardList>
      {items.map((item) => (
        <ListRow
          key={item.label}
          leading={<IconTile name={item.icon} tone={item.isDestructive ? 'loss' : 'primary'} />}
          title={item.label}
          titleColor={item.isDestructive ? 'loss' : 'text'}
          subtitle={item.description}
          hasChevron={false}
          onPress={() => {
            closeSheet();
            item.onPress();
          }}
        />
      ))}
    </CardList>
  );
}

interface MenuButtonProps {
  title: string;
  items: readonly MenuItem[];
  isOnHero?: boolean;
}

/** The "More options" button of a header, with the sheet that it opens. */
export function MenuButton({ title, items, isOnHero }: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        isOnHero={isOnHero}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <MenuItems items={items} />
        </Sheet>
      )}
    </>
  );
}
