import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  italic: "Inter_400Regular_Italic",
  semiBold: "Inter_600SemiBold",
} as const;

// The weight is in the font file. Android falls back to the system font when fontWeight asks for another.
function createFont(fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: "400" as const };
}

const { regular, semiBold } = FONT_FAMILIES;

const typeScale = configureFonts({
  config: {
    displayLarge: createFont(regular, 56, 64),
    displayMedium: createFont(regular, 44, 52),
    displaySmall: createFont(semiBold, 40, 46, -0.6),
    headlineLarge: createFont(semiBold, 32, 38, -0.4),
    headlineMedium: createFont(semiBold, 28, 34, -0.4),
    headlineSmall: createFont(semiBold, 24, 30, -0.2),
    titleLarge: createFont(semiBold, 20, 26, -0.2),
    titleMedium: createFont(semiBold, 16, 22),
    titleSmall: createFont(semiBold, 15, 20),
    bodyLarge: createFont(regular, 16, 22),
    bodyMedium: createFont(regular, 14, 20),
    bodySmall: createFont(regular, 13, 18),
    labelLarge: createFont(semiBold, 15, 20),
    labelMedium: createFont(semiBold, 12, 16),
    labelSmall: createFont(semiBold, 11, 16, 0.7),
  },
});

const fonts = { ...typeScale, default: { fontFamily: regular, letterSpacing: 0, fontWeight: "400" as const } };

// Paper multiplies roundness per component: 4 for chips and 5 for buttons in its date pickers.
const ROUNDNESS = 2;

export const lightTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: ROUNDNESS,
  fonts,
  colors: {
    primary: "#1F4D3F",
    onPrimary: "#FFFFFF",
    primaryContainer: "#D3E8DC",
    onPrimaryContainer: "#1F4D3F",
    secondary: "#6B5B3A",
    onSecondary: "#FFFFFF",
    secondaryContainer: "#F0E6D2",
    onSecondaryContainer: "#17201C",
    tertiary: "#B4501A",
    onTertiary: "#FFFFFF",
    tertiaryContainer: "#FBE5D3",
    onTertiaryContainer: "#6B2C08",
    error: "#B3261E",
    onError: "#FFFFFF",
    errorContainer: "#FAE0DD",
    onErrorContainer: "#7A1710",
    background: "#F1F3EF",
    onBackground: "#17201C",
    surface: "#FFFFFF",
    onSurface: "#17201C",
    surfaceVariant: "#DFE4DE",
    onSurfaceVariant: "#4F5B55",
    surfaceDisabled: "rgba(23, 32, 28, 0.12)",
    onSurfaceDisabled: "rgba(23, 32, 28, 0.38)",
    outline: "#7C8882",
    outlineVariant: "#D8DED8",
    inverseSurface: "#232D28",
    inverseOnSurface: "#F1F3EF",
    inversePrimary: "#8FD3B4",
    shadow: "#000000",
    scrim: "#000000",
    backdrop: "rgba(14, 19, 17, 0.5)",
    elevation: {
      level0: "transparent",
      level1: "#FFFFFF",
      level2: "#FFFFFF",
      level3: "#FFFFFF",
      level4: "#FFFFFF",
      level5: "#FFFFFF",
    },
  },
};

export const darkTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: ROUNDNESS,
  fonts,
  colors: {
    primary: "#8FD3B4",
    onPrimary: "#06281C",
    primaryContainer: "#23453A",
    onPrimaryContainer: "#A9E2C7",
    secondary: "#D8C49A",
    onSecondary: "#2B271E",
    secondaryContainer: "#2B271E",
    onSecondaryContainer: "#E7EDE9",
    tertiary: "#F2A462",
    onTertiary: "#331600",
    tertiaryContainer: "#402812",
    onTertiaryContainer: "#FBD9BA",
    error: "#F5A39B",
    onError: "#4A0C07",
    errorContainer: "#4A1D19",
    onErrorContainer: "#FAD7D3",
    background: "#0E1311",
    onBackground: "#E7EDE9",
    surface: "#1A221E",
    onSurface: "#E7EDE9",
    surfaceVariant: "#2B3530",
    onSurfaceVariant: "#A7B3AC",
    surfaceDisabled: "rgba(231, 237, 233, 0.12)",
    onSurfaceDisabled: "rgba(231, 237, 233, 0.38)",
    outline: "#75827B",
    outlineVariant: "#313C36",
    inverseSurface: "#E7EDE9",
    inverseOnSurface: "#17201C",
    inversePrimary: "#1F4D3F",
    shadow: "#000000",
    scrim: "#000000",
    backdrop: "rgba(0, 0, 0, 0.65)",
    elevation: {
      level0: "transparent",
      level1: "#1A221E",
      level2: "#1F2924",
      level3: "#222C27",
      level4: "#252F2A",
      level5: "#28332D",
    },
  },
};
