import type { Log } from "@/data/entities/log";

export interface Observation extends Pick<Log, "category" | "title" | "notes"> {
  species?: [scientificName: string, commonName: string, tsn?: string];
  count?: number;
  severity?: number;
  /** Indexes of sample photos. */
  photoIndexes?: number[];
  memoDurationS?: number;
}

/** Invented observations. Each walk takes its logs from this list in turn. */
export const OBSERVATIONS: Observation[] = [
  {
    category: "wildlife",
    title: "Otter family",
    notes: "Two pups on the gravel bar, east bank.",
    species: ["Lutra lutra", "Eurasian Otter"],
    count: 3,
    photoIndexes: [0, 2],
    memoDurationS: 5,
  },
  {
    category: "threat",
    title: "Snare by the ford",
    notes: "Wire snare on the deer path. Disarmed and reported.",
    severity: 4,
    photoIndexes: [4],
  },
  { category: "water", title: "Spring outflow", notes: "Clear, strong flow. 7.8 °C, pH 7.6." },
  {
    category: "vegetation",
    title: "Reed bed edge",
    notes: "Dense stand, about 2.5 m tall.",
    species: ["Phragmites australis", "Common Reed", "41072"],
    photoIndexes: [4],
  },
  { category: "campsite", title: "River camp", notes: "Flat ground, out of the wind.", photoIndexes: [3] },
  {
    category: "wildlife",
    title: "Fieldfare flock",
    notes: "Feeding on hawthorn along the hedge.",
    species: ["Turdus pilaris", "Fieldfare"],
    count: 40,
    memoDurationS: 12,
  },
  {
    category: "insect",
    title: "Winter moth",
    notes: "Males at rest on alder trunks.",
    species: ["Operophtera brumata", "Winter Moth"],
    count: 12,
  },
  { category: "waypoint", title: "Camera trap", notes: "On the leaning willow, facing north. New batteries." },
  {
    category: "wildlife",
    title: "Heron fishing",
    notes: "In the shallows below the riffle.",
    species: ["Ardea cinerea", "Grey Heron"],
    count: 1,
    photoIndexes: [1],
  },
  { category: "photo", title: "Fixed-point photo", notes: "Bearing 310°, from the marker post.", photoIndexes: [2] },
  {
    category: "vegetation",
    title: "Alder carr",
    notes: "Standing water between the stools.",
    species: ["Alnus glutinosa", "Black Alder"],
  },
  { category: "general", title: "Fog until mid-morning", notes: "Visibility under 50 m, so early counts are low." },
  {
    category: "wildlife",
    title: "Wolf tracks",
    notes: "Two sets in wet sand, heading upstream.",
    species: ["Canis lupus", "Gray Wolf", "180596"],
    count: 2,
  },
  { category: "water", title: "Sampling point", notes: "Turbid after rain. Depth 0.6 m at the gauge." },
  {
    category: "insect",
    title: "Stonefly larvae",
    notes: "Three-minute kick sample.",
    species: ["Perla marginata", "Stonefly"],
    count: 18,
  },
  {
    category: "wildlife",
    title: "Red deer hinds",
    notes: "Crossed the meadow into the beech wood.",
    species: ["Cervus elaphus", "Red Deer", "180695"],
    count: 7,
  },
  {
    category: "threat",
    title: "Knotweed on the bank",
    notes: "A patch of about 30 m², spreading downstream.",
    severity: 3,
  },
  {
    category: "vegetation",
    title: "Old beech",
    notes: "Girth 4.1 m, with woodpecker holes.",
    species: ["Fagus sylvatica", "European Beech"],
  },
  {
    category: "wildlife",
    title: "Dipper singing",
    notes: "On the mid-stream boulder.",
    species: ["Cinclus cinclus", "White-throated Dipper"],
    count: 1,
    memoDurationS: 8,
  },
];
