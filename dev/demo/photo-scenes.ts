import { createSeededRandom, type SeededRandom } from "./seeded-random";

export const PHOTO_WIDTH = 1200;
export const PHOTO_HEIGHT = 900;

const HORIZON_Y = 540;

interface Scene {
  /** Top and horizon. */
  sky: [string, string];
  /** From the farthest to the nearest. */
  ridges: string[];
  sun: { x: number; y: number; colour: string };
  foreground: string;
  subject?: "otters" | "heron" | "tent";
}

export const PHOTO_SCENES: Scene[] = [
  {
    sky: ["#7FB2D6", "#F6E7CB"],
    ridges: ["#A9BFC6", "#7C9F9B", "#46705C"],
    sun: { x: 880, y: 190, colour: "#FFF6DC" },
    foreground: "#1E3A2B",
    subject: "otters",
  },
  {
    sky: ["#5B6FA3", "#F7B980"],
    ridges: ["#B08A9C", "#7D6485", "#453E5E"],
    sun: { x: 400, y: 300, colour: "#FFE6B0" },
    foreground: "#1F1D2E",
    subject: "heron",
  },
  {
    sky: ["#B9CFD4", "#EEF1E8"],
    ridges: ["#B7C8C2", "#86A398", "#3F6353"],
    sun: { x: 300, y: 170, colour: "#FFFFFF" },
    foreground: "#22382E",
  },
  {
    sky: ["#22365C", "#D98E66"],
    ridges: ["#6E6485", "#454A6B", "#252E47"],
    sun: { x: 900, y: 160, colour: "#F4F0E0" },
    foreground: "#111726",
    subject: "tent",
  },
  {
    sky: ["#8DBDE0", "#FBF0D2"],
    ridges: ["#C2C2A5", "#B39B5E", "#87682F"],
    sun: { x: 640, y: 160, colour: "#FFFBE8" },
    foreground: "#47351A",
  },
];

function drawRidge(random: SeededRandom, colour: string, depth: number): string {
  const [phase, detailPhase] = [random.nextFloat(0, 6), random.nextFloat(0, 6)];
  const baseY = 340 + depth * 78;
  const amplitude = 75 - depth * 27;
  const getY = (x: number) =>
    baseY +
    amplitude * (Math.sin(x / 210 + phase) * 0.7 + Math.sin(x / 77 + detailPhase) * 0.22 + Math.sin(x / 29) * 0.05);
  const xs = Array.from({ length: PHOTO_WIDTH / 10 + 1 }, (_, index) => index * 10);
  const outline = xs.map((x) => `L${x} ${getY(x)}`).join("");
  const trees = xs.map((x) => {
    const height = depth * random.nextFloat(6, 34);
    return `M${x - height / 4} ${getY(x) + 6}l${height / 4} ${-height}l${height / 4} ${height}z`;
  });
  return `<g fill="${colour}"><path d="M0 ${HORIZON_Y}${outline}V${HORIZON_Y}z"/><path d="${trees.join("")}"/></g>`;
}

function drawReed(random: SeededRandom, colour: string): string {
  const x = random.pickItem([0, PHOTO_WIDTH]) + random.nextFloat(-1, 1) * random.nextFloat(0, 330);
  const height = random.nextFloat(90, 340);
  const lean = random.nextFloat(-50, 50);
  return `<path d="M${x} ${PHOTO_HEIGHT}q0 ${-height / 2} ${lean} ${-height}q${-lean + 7} ${height / 2} ${-lean + 7} ${height}z" fill="${colour}"/>`;
}

const OTTER_PATH =
  "M-150 0C-110 -6 -80 -14 -56 -38C-30 -64 20 -62 48 -56C62 -54 70 -74 84 -84C98 -94 122 -88 130 -76C134 -68 120 -64 108 -58C98 -40 88 -20 80 -10L92 0H56L50 -14C26 -8 0 -8 -18 -12L-8 0Z";

const SUBJECT_MARKUP = {
  otters: `<ellipse cx="600" cy="760" rx="330" ry="30" opacity=".75"/><path transform="translate(690 748) scale(1.15)" d="${OTTER_PATH}"/><path transform="translate(470 750) scale(.62)" d="${OTTER_PATH}"/><path transform="translate(380 768) scale(.55)" d="${OTTER_PATH}"/>`,
  heron: `<path transform="translate(720 800) scale(1.2)" d="M-3 0V-92C-30 -92 -62 -80 -84 -68C-60 -120 -20 -160 18 -160C34 -166 20 -186 14 -204C8 -226 22 -242 42 -236L100 -222L42 -220C28 -216 36 -200 44 -182C58 -148 44 -110 16 -96L20 0H16L10 -94L2 -92V0Z"/>`,
  tent: `<path d="M0 900V790Q500 700 1200 800V900Z"/><path d="M470 770L590 610L800 625L860 775Z" fill="#E9933E"/><path d="M470 770L590 610L670 776Z" fill="#F8C777"/><path d="M545 772L590 655L620 774Z" fill="#8C4A1B"/>`,
};

export function drawPhotoScene({ sky, ridges, sun, foreground, subject }: Scene, seed: number): string {
  const random = createSeededRandom(seed);
  const ripples = Array.from(
    { length: 60 },
    () =>
      `<rect x="${random.nextFloat(-100, PHOTO_WIDTH)}" y="${random.nextFloat(HORIZON_Y, PHOTO_HEIGHT)}" width="${random.nextFloat(40, 240)}" height="2"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky[0]}"/><stop offset=".75" stop-color="${sky[1]}"/></linearGradient>
    <filter id="glow" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="40"/></filter>
    <filter id="water"><feGaussianBlur stdDeviation="9 3"/></filter>
    <g id="land">
      <rect x="-50" width="${PHOTO_WIDTH + 100}" height="${HORIZON_Y}" fill="url(#sky)"/>
      <g fill="${sun.colour}" transform="translate(${sun.x} ${sun.y})"><circle r="90" filter="url(#glow)"/><circle r="42"/></g>
      ${ridges.map((colour, depth) => drawRidge(random, colour, depth)).join("")}
    </g>
    <use href="#land" transform="translate(0 ${2 * HORIZON_Y - 4}) scale(1 -1)" filter="url(#water)"/>
    <rect y="${HORIZON_Y}" width="100%" height="100%" fill="${sky[0]}" opacity=".3"/>
    <g fill="${sky[1]}" opacity=".35">${ripples.join("")}</g>
    <g fill="${foreground}">${subject ? SUBJECT_MARKUP[subject] : ""}</g>
    ${Array.from({ length: 150 }, () => drawReed(random, foreground)).join("")}
  </svg>`;
}
