import Crosshair from 'lucide-react-native/icons/crosshair';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Slash from 'lucide-react-native/icons/slash';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shapeTypeSchema, type ShapeType } from '../../domain/geometry';
import { SHAPE_LABELS } from '../../domain/records/region';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export const TOOL_BAR_HEIGHT = 48;

export interface ToolOption<Tool extends string> {
  value: Tool;
  label: string;
  icon: IconComponent;
}

export const SHAPE_ICONS: Record<ShapeType, IconComponent> = {
  point: Crosshair,
  line: Slash,
  polygon: Pentagon,
};

export const SCALE_TOOL: ToolOption<'scale'> = { value: 'scale', label: 'Scale', icon: SlidersHorizontal };

export const SHAPE_TOOLS: ToolOption<ShapeType>[] = shapeTypeSchema.options.map((type) => ({
  value: type,
  label: SHAPE_LABELS[type],
  icon: SHAPE_ICONS[type],
}));

interface ToolBarProps<Tool extends string> {
  options: ToolOption<Tool>[];
  tool: Tool;
  onSelect: (tool: Tool) => void;
}

export function ToolBar<Tool extends string>({ options, tool, onSelect }: ToolBarProps<Tool>): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === tool;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={label}
            onPress={() => onSelect(value)}
            style={[styles.tool, isSelected && styles.selectedTool]}
          >
            <Icon icon={icon} size={17} color={color} />
            <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  tool: {
    flex: 1,
    height: TOOL_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.md,
    backgroundColor: colors.control,
  },
  selectedTool: { backgroundColor: colors.accentSurface },
});
