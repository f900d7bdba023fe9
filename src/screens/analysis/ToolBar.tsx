import Crosshair from 'lucide-react-native/icons/crosshair';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Slash from 'lucide-react-native/icons/slash';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ShapeType } from '../../domain/geometry';
import { SHAPE_LABELS } from '../../domain/records/region';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export type Tool = 'scale' | ShapeType | 'glare';

export const TOOL_BAR_HEIGHT = 48;

export const TOOL_ICONS: Record<Tool, IconComponent> = {
  scale: SlidersHorizontal,
  point: Crosshair,
  line: Slash,
  polygon: Pentagon,
  glare: Sun,
};

const TOOL_LABELS: Record<Tool, string> = { scale: 'Scale', ...SHAPE_LABELS, glare: 'Glare' };
const TOOLS: Tool[] = ['scale', 'point', 'line', 'polygon', 'glare'];

export function isShapeTool(tool: Tool): tool is ShapeType {
  return tool !== 'scale' && tool !== 'glare';
}

export function ToolBar({ tool, onSelect }: { tool: Tool; onSelect: (tool: Tool) => void }): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {TOOLS.map((option) => {
        const isSelected = option === tool;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={TOOL_LABELS[option]}
            onPress={() => onSelect(option)}
            style={[styles.tool, isSelected && styles.selectedTool]}
          >
            <Icon icon={TOOL_ICONS[option]} size={17} color={color} />
            <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {TOOL_LABELS[option]}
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
