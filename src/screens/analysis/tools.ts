import Sun from 'lucide-react-native/icons/sun';

import { SCALE_TOOL, SHAPE_TOOLS, type ToolOption } from '../../components/tools/ToolBar';
import type { ShapeType } from '../../domain/geometry';

export type Tool = 'scale' | ShapeType | 'glare';

export const TOOLS: ToolOption<Tool>[] = [
  SCALE_TOOL,
  ...SHAPE_TOOLS,
  { value: 'glare', label: 'Glare', icon: Sun },
];

export function isShapeTool(tool: Tool): tool is ShapeType {
  return tool !== 'scale' && tool !== 'glare';
}
