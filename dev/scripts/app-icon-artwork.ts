// SVG fragments of the app icon, a fieldfare (Turdus pilaris) on a contour map. The canvas is 1024 units square.
export const CANVAS_SIZE = 1024;

const COLOURS = {
  forest: "#1F4D3F",
  forestLight: "#2C6B57",
  mint: "#8FD3B4",
  cream: "#FBF6EA",
  ochre: "#F2A462",
  chestnut: "#B4501A",
  darkChestnut: "#7E3410",
  slate: "#A9BAC0",
  ink: "#17201C",
  bill: "#F7C948",
};

const BODY_PATH = `M718 296C698 246 652 220 600 228C542 237 512 282 496 336C474 410 384 490 306 626L352 690
  C430 728 556 732 640 664C720 599 748 502 726 412C720 388 718 366 724 346Z`;
const TAIL_PATH = "M330 596L166 764Q158 774 168 783L204 812Q214 819 224 811L396 676Z";
const WING_PATH = `M486 366C560 352 618 414 600 498C580 594 446 668 262 694C320 580 420 470 486 366Z`;
const BILL_PATH = "M706 286Q770 292 822 318Q768 342 712 350Q694 318 706 286Z";
const LEGS_PATH = "M490 700L472 742L512 822M480 822H562M572 684L560 730L622 822M592 822H674";
const EYE = { x: 648, y: 306 };

// The arrowhead spots of the breast and flank, as [x, y, scale].
const SPOTS = [
  [664, 432, 0.8],
  [702, 458, 0.8],
  [650, 492, 1],
  [698, 520, 1],
  [640, 556, 1.1],
  [674, 584, 0.9],
  [596, 612, 1.1],
] as const;

function drawSpots(colour: string): string {
  return SPOTS.map(
    ([x, y, scale]) =>
      `<path transform="translate(${x} ${y}) rotate(18) scale(${scale})" d="M-12-11L0-5L12-11L0 13Z"
        fill="${colour}" stroke="${colour}" stroke-width="4" stroke-linejoin="round"/>`,
  ).join("");
}

function drawLegs(colour: string, strokeWidth: number): string {
  return `<path d="${LEGS_PATH}" fill="none" stroke="${colour}" stroke-width="${strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawBird(): string {
  return `
    <clipPath id="body"><path d="${BODY_PATH}"/></clipPath>
    <linearGradient id="breast" gradientUnits="userSpaceOnUse" x1="690" y1="470" x2="590" y2="650">
      <stop stop-color="${COLOURS.ochre}"/><stop offset="1" stop-color="${COLOURS.cream}"/>
    </linearGradient>
    ${drawLegs(COLOURS.ochre, 14)}
    <path d="${TAIL_PATH}" fill="${COLOURS.slate}"/>
    <path d="${BILL_PATH}" fill="${COLOURS.bill}"/>
    <g clip-path="url(#body)">
      <rect width="1024" height="1024" fill="url(#breast)"/>
      <path d="M740 338C690 346 668 372 626 396C590 416 540 420 470 400L440 200H760Z" fill="${COLOURS.slate}"/>
      ${drawSpots(COLOURS.ink)}
    </g>
    <path d="M690 276C662 258 622 258 590 282" fill="none" stroke="${COLOURS.cream}" stroke-width="13" stroke-linecap="round"/>
    <circle cx="${EYE.x}" cy="${EYE.y}" r="20" fill="${COLOURS.ink}"/>
    <circle cx="${EYE.x + 6}" cy="${EYE.y - 7}" r="6" fill="${COLOURS.cream}"/>
    <clipPath id="wing"><path d="${WING_PATH}"/></clipPath>
    <g clip-path="url(#wing)">
      <rect width="1024" height="1024" fill="${COLOURS.chestnut}"/>
      <path d="M380 500C430 560 520 566 610 500L560 720H240Z" fill="${COLOURS.darkChestnut}"/>
      <path d="M456 548Q400 616 320 660M524 546Q480 600 420 630" fill="none" stroke="${COLOURS.chestnut}"
        stroke-width="9" stroke-linecap="round"/>
    </g>`;
}

/** White on transparent, for Android's themed icon and its status bar. */
export function drawSilhouette(): string {
  return `
    <mask id="silhouette">
      <g fill="#fff"><path d="${BODY_PATH}"/><path d="${TAIL_PATH}"/><path d="${BILL_PATH}"/><path d="${WING_PATH}"/></g>
      ${drawLegs("#fff", 26)}
      <circle cx="${EYE.x}" cy="${EYE.y}" r="22"/>
      <path d="M560 408C622 480 570 600 376 654" fill="none" stroke="#000" stroke-width="22" stroke-linecap="round"/>
      ${drawSpots("#000")}
    </mask>
    <rect width="1024" height="1024" fill="#fff" mask="url(#silhouette)"/>`;
}

function drawContour(radius: number): string {
  const points = Array.from({ length: 180 }, (_, index) => {
    const angle = (index * Math.PI) / 90;
    const distance = radius * (1 + 0.07 * Math.sin(3 * angle + radius / 260) + 0.035 * Math.sin(5 * angle + 1));
    return `${(530 + distance * Math.cos(angle)).toFixed(1)},${(500 + distance * Math.sin(angle)).toFixed(1)}`;
  });
  return `<polygon points="${points.join(" ")}" fill="none" stroke="${COLOURS.mint}" stroke-opacity="0.17" stroke-width="6"/>`;
}

export function drawBackground(): string {
  return `
    <radialGradient id="ground" cx="0.55" cy="0.4" r="0.75">
      <stop stop-color="${COLOURS.forestLight}"/><stop offset="1" stop-color="${COLOURS.forest}"/>
    </radialGradient>
    <rect width="1024" height="1024" fill="url(#ground)"/>
    ${[190, 280, 370, 460, 550, 640, 730].map(drawContour).join("")}`;
}

/** Scales a bird about its own centre, and places that at the centre of the canvas. */
export function centreBird(fragment: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-500 -530)">${fragment}</g>`;
}
