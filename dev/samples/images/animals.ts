export type Coat = {
  species: 'dog' | 'cat';
  baseColour: string;
  darkColour: string;
  lightColour: string;
};

export const COATS = {
  biscuit: { species: 'dog', baseColour: '#D9975B', darkColour: '#8F5632', lightColour: '#FFF6E8' },
  bruno: { species: 'dog', baseColour: '#7B5440', darkColour: '#573A2C', lightColour: '#BBA08D' },
  juniper: { species: 'cat', baseColour: '#9AA0B5', darkColour: '#747B96', lightColour: '#F6F3F7' },
  olive: { species: 'cat', baseColour: '#EBA663', darkColour: '#CD7F3E', lightColour: '#FFF3DE' },
} satisfies Record<string, Coat>;

const OUTLINE_COLOUR = '#33283A';

function drawStroke(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

const mirrorHorizontally = (half: string): string =>
  `${half}<g transform="scale(-1 1)">${half}</g>`;

function drawEyes(isAsleep: boolean): string {
  const openEye = `<circle cx="48" cy="-6" r="13" fill="${OUTLINE_COLOUR}"/><circle cx="48" cy="-12" r="4" fill="white"/>`;
  return mirrorHorizontally(
    isAsleep ? drawStroke('M32 -6q16 16 32 0', OUTLINE_COLOUR, 7) : openEye,
  );
}

function drawDogHead({ baseColour, darkColour, lightColour }: Coat): string {
  return `<ellipse rx="112" ry="100" fill="${baseColour}"/>
    <path d="M-10 -99q10 -2 20 0q4 70 22 108h-64q18 -38 22 -108z" fill="${lightColour}"/>
    <ellipse cy="52" rx="66" ry="52" fill="${lightColour}"/>
    ${mirrorHorizontally(`<path d="M62 -88c62 -8 104 62 92 134c-8 42 -58 40 -64 -2c-6 -44 -6 -92 -28 -132z" fill="${darkColour}"/>`)}
    <path d="M-21 28q21 -10 42 0q0 24 -21 24t-21 -24z" fill="${OUTLINE_COLOUR}"/>
    ${mirrorHorizontally(drawStroke('M0 50v10q12 18 30 6', OUTLINE_COLOUR, 5))}`;
}

function drawCatHead({ baseColour, darkColour, lightColour }: Coat): string {
  return `${mirrorHorizontally(`<path d="M26 -80q40 -54 68 -58q18 40 10 104z" fill="${baseColour}"/>
      <path d="M52 -76q20 -28 34 -34q8 24 6 58z" fill="#F4C3C2"/>`)}
    <ellipse rx="118" ry="94" fill="${baseColour}"/>
    ${drawStroke('M0 -86v34M-28 -82l4 24M28 -82l-4 24', darkColour, 10)}
    <path d="M0 -8q16 34 56 42q26 22 6 46q-62 30 -124 0q-20 -24 6 -46q40 -8 56 -42z" fill="${lightColour}"/>
    <path d="M-13 26q13 -6 26 0q-3 15 -13 15t-13 -15z" fill="#DE8E92"/>
    ${mirrorHorizontally(drawStroke('M0 41v6q9 14 23 5', OUTLINE_COLOUR, 4) + drawStroke('M72 38l72 -10M72 52l70 10', lightColour, 3))}`;
}

function drawHead(coat: Coat, transform: string, isAsleep: boolean): string {
  const face = coat.species === 'dog' ? drawDogHead(coat) : drawCatHead(coat);
  return `<g transform="${transform}">${face}${drawEyes(isAsleep)}</g>`;
}

const drawShadow = (radiusX: number): string =>
  `<ellipse rx="${radiusX}" ry="26" fill="${OUTLINE_COLOUR}" opacity=".1"/>`;

/** Returns SVG markup whose origin is the centre of the pose’s bottom edge. */
export function drawCurledPose(coat: Coat): string {
  const { species, baseColour, darkColour, lightColour } = coat;
  const markings =
    species === 'dog'
      ? `<path d="M-20 -246c90 -34 200 -14 262 56c-40 70 -210 80 -262 -56z" fill="${darkColour}"/>`
      : drawStroke('M30 -246q16 30 10 62M100 -248q14 34 4 70M170 -228q8 32 -6 62', darkColour, 20);
  return `${drawShadow(330)}
    <path d="M-170 0c-40 -160 60 -262 236 -262c140 0 224 76 224 164c0 62 -44 98 -110 98z" fill="${baseColour}"/>
    ${markings}${drawStroke('M272 -72c-10 50 -70 52 -130 52h-70', darkColour, 50)}${drawStroke('M80 -20h-30', lightColour, 50)}
    ${drawStroke('M-250 -14h60M-110 -12h50', lightColour, 42)}
    ${drawHead(coat, 'translate(-150 -116) rotate(-7)', true)}`;
}

export function drawSittingPose(coat: Coat): string {
  const { baseColour, darkColour, lightColour } = coat;
  return `${drawShadow(220)}${drawStroke('M120 -34c80 4 124 -40 116 -130', darkColour, 38)}${drawStroke('M236 -164l-3 -18', lightColour, 38)}
    ${mirrorHorizontally(`<ellipse cx="96" cy="-72" rx="66" ry="72" fill="${darkColour}"/>${drawStroke('M110 -14h46', lightColour, 34)}`)}
    <path d="M-108 -10c-16 -130 -4 -240 36 -310h144c40 70 52 180 36 310z" fill="${baseColour}"/>
    <ellipse cy="-200" rx="60" ry="104" fill="${lightColour}"/>
    ${mirrorHorizontally(drawStroke('M36 -190l8 172', lightColour, 50))}
    ${drawHead(coat, 'translate(0 -350) rotate(6)', false)}`;
}
