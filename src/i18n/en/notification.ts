export const notification = {
  recordingTitle: "Recording your trail",
  recordingBody: "Open Fieldfare to pause or stop.",
} as const;
