export const species = {
  label: "Species",
  placeholder: "Common or scientific name",
  lookUp: "Look up",
  lookingUp: "Searching ITIS…",
  usedBefore: "Used before",
  results: "Matches in ITIS",
  showAll: "Show all {{count}}",
  synonym: "Synonym",
  tsn: "TSN {{tsn}}",
  queryTooShort: "Type at least {{min}} letters to look up a species.",
  noMatch: { title: "No species found", message: "Check the spelling, or keep the name as you typed it." },
  unavailable: {
    title: "Lookup unavailable",
    message: "The name is kept as you typed it. You can look it up later.",
  },
} as const;
