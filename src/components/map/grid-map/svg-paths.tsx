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

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function formatPathData(paths: readonly Point[][]): string {
  return paths
    .map((points) => `M${points.map(({ x, y }) => `${roundToTenth(x)} ${roundToTenth(y)}`).join("L")}`)
    .join("");
}

/** A wider stroke of a contrasting colour, which keeps the lines above it legible on any base map. */
export function Casing({ paths, width, isDark }: Pick<Props, "paths" | "width"> & { isDark: boolean }) {
  if (paths.length === 0) return null;
  return (
    <Path
      {...ROUNDED_STROKE}
      d={formatPathData(paths)}
      fill="none"
      stroke={getMapColours(isDark).casing}
      strokeWidth={width + STROKE_WIDTHS.casing}
    />
  );
}

export function CasedLines({ paths, colour, width, testID, isDark }: Props & { isDark: boolean }) {
  if (paths.length === 0) return null;
  return (
    <>
      <Casing paths={paths} width={width} isDark={isDark} />
      <Path
        {...ROUNDED_STROKE}
        d={formatPathData(paths)}
        fill="none"
        stroke={colour}
        strokeWidth={width}
        testID={testID}
      />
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
