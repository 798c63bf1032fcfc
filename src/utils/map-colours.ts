const DARK_THEME_WHITE_SHARE = 0.35;

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, "0").toUpperCase();
}

/** Turns `#RRGGBB` into `#RRGGBBAA`. */
export function applyOpacity(colour: string, opacity: number): string {
  return colour + formatChannel(opacity * 255);
}

/** Zone colours (`#RRGGBB`) are chosen for a light ground, so they are mixed with white on a dark one. */
export function adaptZoneColour(colour: string, isDark: boolean): string {
  if (!isDark) return colour;
  return colour.replace(/[0-9a-f]{2}/gi, (digits) => {
    const channel = parseInt(digits, 16);
    return formatChannel(channel + (255 - channel) * DARK_THEME_WHITE_SHARE);
  });
}
