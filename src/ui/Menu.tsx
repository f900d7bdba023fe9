import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

export interface MenuItem {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
}

interface MenuProps {
  title: string;
  items: MenuItem[];
  color?: ColorName;
}

/** An ellipsis button, labelled "Actions for <title>", that opens a sheet of actions. */
export function Menu({ title, items, color }: MenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        color={color}
        accessibilityLabel={`Actions for ${title}`}
        onPress={() => setIsOpen(true)}
      />
      <Overlay isVisible={isOpen} placement="bottom" onRequestClose={() => setIsOpen(false)}>
        <Text variant="label" color="secondaryText" numberOfLines={2} role="heading">
          {title}
        </Text>
        <View>
          {items.map((item) => {
            const itemColor = item.isDestructive ? 'danger' : 'text';
            return (
              <Touchable
                key={item.label}
                role="menuitem"
                accessibilityLabel={item.label}
                onPress={() => selectItem(item)}
                style={styles.item}
              >
                <Icon icon={item.icon} color={itemColor} />
                <Text color={itemColor}>{item.label}</Text>
              </Touchable>
            );
          })}
        </View>
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
