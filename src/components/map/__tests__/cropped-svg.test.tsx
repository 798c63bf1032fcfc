import { render, screen } from "@testing-library/react-native";
import Svg from "react-native-svg";

import type { Point } from "@/utils/geo/web-mercator";

import { CroppedSvg } from "../grid-map/cropped-svg";

function renderLine(start: Point, end: Point) {
  render(
    <CroppedSvg paths={[[start, end]]} sceneSize={{ width: 600, height: 1000 }}>
      {null}
    </CroppedSvg>,
  );
  return screen.UNSAFE_queryByType(Svg)?.props;
}

it("covers only its paths and the margin for their strokes", () => {
  expect(renderLine({ x: 100, y: 200 }, { x: 150, y: 220 })).toMatchObject({
    viewBox: "92 192 66 36",
    style: { left: 92, top: 192 },
  });
});

it("is no larger than the scene for a line that runs far beyond it", () => {
  expect(renderLine({ x: -1e6, y: -1e6 }, { x: 1e6, y: 1e6 })).toMatchObject({ width: 600, height: 1000 });
});

it("mounts no SVG for a line outside the scene", () => {
  expect(renderLine({ x: 700, y: 0 }, { x: 800, y: 100 })).toBeUndefined();
});
