import type { Position } from "../geo";

export interface MapRendererProps {
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
}
