import { LOG_CATEGORY_STYLES, ZONE_KIND_STYLES } from "../record-styles";
import { darkTheme, lightTheme } from "../theme";

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(colour: string): number {
  function readLinearChannel(offset: number) {
    const value = parseInt(colour.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * readLinearChannel(1) + 0.7152 * readLinearChannel(3) + 0.0722 * readLinearChannel(5);
}

function getContrast(firstColour: string, secondColour: string): number {
  const luminances = [getLuminance(firstColour), getLuminance(secondColour)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightTheme.colors],
  ["dark", darkTheme.colors],
])("text in the %s theme has a contrast of at least 4.5", (_themeName, colors) => {
  const backgrounds = { ...colors, sheet: colors.elevation.level2 };

  describe.each(["background", "surface", "sheet", "surfaceVariant", "secondaryContainer"] as const)(
    "on %s",
    (background) => {
      it.each(["onSurface", "onSurfaceVariant", "primary", "error"] as const)("in %s", (foreground) => {
        expect(getContrast(colors[foreground], backgrounds[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      });
    },
  );

  it.each([
    ["onPrimary", "primary"],
    ["onPrimaryContainer", "primaryContainer"],
    ["onSurface", "primaryContainer"],
    ["onSecondaryContainer", "secondaryContainer"],
    ["tertiary", "surface"],
    ["onTertiary", "tertiary"],
    ["onTertiaryContainer", "tertiaryContainer"],
    ["primary", "tertiaryContainer"],
    ["onError", "error"],
    ["onErrorContainer", "errorContainer"],
    ["primary", "errorContainer"],
    ["inverseOnSurface", "inverseSurface"],
    ["inversePrimary", "inverseSurface"],
  ] as const)("in %s on %s", (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it.each([...Object.entries(LOG_CATEGORY_STYLES), ...Object.entries(ZONE_KIND_STYLES)])(
  "a white icon has a contrast of at least 4.5 on the colour of %s",
  (_name, { colour }) => {
    expect(getContrast("#FFFFFF", colour)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
