export const validation = {
  required: "This can't be empty",
  maxLength: "Use at most {{max}} characters",
  endBeforeStart: "The end date can't be before the start date",
  latitudeRange: "Latitude must be between -90 and 90",
  longitudeRange: "Longitude must be between -180 and 180",
  countRange: "Use a whole number from 0 to {{max}}",
  vertexLimit: "A zone can have at most {{max}} points",
} as const;
