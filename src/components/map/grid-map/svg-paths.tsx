import { Path } from "react-native-svg";

import { FILL_OPACITY, getMapColours, STROKE_WIDTHS } from "@/constants/map-style";
import type { Point } from "@/utils/geo/web-mercator";

const ROUNDED_STROKE = { strokeLinecap: "round", strokeLinejoin: "round" } as const;

interface Props {
  paths: readonly Point[][];
  colour: string;
  width: number;
  testID: string;
}

function formatPathData(paths: readonly Point[][]): string {
  return paths.map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`).join("");
}

/** Lines on a wider stroke of a contrasting colour, which keeps them legible on any base map. */
export function CasedLines({ paths, colour, width, testID, isDark }: Props & { isDark: boolean }) {
  if (paths.length === 0) return null;
  const pathProps = { d: formatPathData(paths), fill: "none", ...ROUNDED_STROKE };
  return (
    <>
      <Path {...pathProps} stroke={getMapColours(isDark).casing} strokeWidth={width + STROKE_WIDTHS.casing} />
      <Path {...pathProps} stroke={colour} strokeWidth={width} testID={testID} />
    </>
  );
}

export function FilledRings({ paths, colour, width, testID }: Props) {
  return (
    <Path
      {...ROUNDED_STROKE}
      d={formatPathData(paths)}
      fill={colour}
      fillOpacity={FILL_OPACITY}
      stroke={colour}
      strokeWidth={width}
      testID={testID}
    />
  );
}
