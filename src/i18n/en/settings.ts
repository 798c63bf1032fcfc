export const settings = {
  title: "Settings",
  units: { title: "Units", metric: "Metric", imperial: "Imperial" },
  theme: { title: "Theme", system: "System", light: "Light", dark: "Dark" },
  gpsInterval: {
    title: "GPS interval",
    option: "{{seconds}} s",
    hint: "How often a trail point is stored. A shorter interval follows bends more closely and uses more battery.",
  },
  coordinates: {
    title: "Coordinates",
    decimal: "Decimal degrees",
    dms: "Degrees, minutes, seconds",
    utm: "UTM",
    mgrs: "MGRS",
    hint: "Exports always use WGS 84 decimal degrees and metric units.",
  },
  offlineMaps: "Offline maps",
  storage: {
    title: "Storage used",
    free: "{{size}} free",
    records: "Records",
    media: "Photos and memos",
    offlineMaps: "Offline maps",
    exports: "Export files",
  },
  about: {
    title: "About Fieldfare",
    version: "Version {{version}}",
    privacy:
      "Your records stay on this phone until you export them. There is no account and no tracking, and nothing goes into your phone's cloud backup, so export a ZIP to keep a copy.",
    network: "The app goes online only for Google's map tiles, and for a species lookup in ITIS when you ask for one.",
  },
} as const;
