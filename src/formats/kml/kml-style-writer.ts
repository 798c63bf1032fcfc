import { LOG_CATEGORY_STYLES, TRAIL_STYLE } from "@/constants/record-styles";
import { LOG_CATEGORIES } from "@/data/entities/log";

// A white icon, which the viewer multiplies by the style's colour. The default pushpin is yellow.
const ICON_URL = "https://maps.google.com/mapfiles/kml/shapes/placemark_circle.png";
const OPAQUE_ALPHA = "ff";
const FILL_ALPHA = "59";

// The default balloon also renders the name and the extended data as HTML, and those hold unescaped user text.
const BALLOON_STYLE = "<BalloonStyle><text>$[description]</text></BalloonStyle>";

/** Converts `#RRGGBB` to KML's `aabbggrr`. */
function formatColour(colour: string, alpha: string): string {
  return `<color>${(alpha + colour.slice(5, 7) + colour.slice(3, 5) + colour.slice(1, 3)).toLowerCase()}</color>`;
}

function formatLineStyle(colour: string): string {
  return `<LineStyle>${formatColour(colour, OPAQUE_ALPHA)}<width>3</width></LineStyle>`;
}

function formatStyle(styleId: string, substyles: string): string {
  return `<Style id="${styleId}">${substyles}${BALLOON_STYLE}</Style>\n`;
}

export function getZoneStyleId(colour: string): string {
  return `zone-${colour.slice(1).toLowerCase()}`;
}

/** The shared styles of a document: `log-<category>`, one per zone colour, and `trail`. */
export function formatStyles(zoneColours: readonly string[]): string {
  const logStyles = LOG_CATEGORIES.map((category) => {
    const colour = formatColour(LOG_CATEGORY_STYLES[category].colour, OPAQUE_ALPHA);
    return formatStyle(
      `log-${category}`,
      `<IconStyle>${colour}<scale>1.3</scale><Icon><href>${ICON_URL}</href></Icon></IconStyle>`,
    );
  });
  const zoneStyles = [...new Set(zoneColours.map((colour) => colour.toLowerCase()))].map((colour) =>
    formatStyle(
      getZoneStyleId(colour),
      `${formatLineStyle(colour)}<PolyStyle>${formatColour(colour, FILL_ALPHA)}</PolyStyle>`,
    ),
  );
  return [...logStyles, ...zoneStyles, formatStyle("trail", formatLineStyle(TRAIL_STYLE.colour))].join("");
}
