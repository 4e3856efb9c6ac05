/** SVG layers of 1200 × 900 px. The animal is drawn between them, at (600, 770). */
export type Scene = { background: string; foreground?: string };

const fillBelow = (top: number, colour: string): string =>
  `<rect y="${top}" width="1200" height="900" fill="${colour}"/>`;

const drawCircle = (x: number, y: number, radius: number, colour: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;

const drawPath = (path: string, colour: string, opacity = 1): string =>
  `<path d="${path}" fill="${colour}" opacity="${opacity}"/>`;

const drawCloud = (x: number, y: number): string =>
  drawPath(`M${x} ${y}a34 34 0 0 1 14 -64a56 56 0 0 1 104 -14a42 42 0 0 1 46 78z`, 'white', 0.9);

function scatterDots(count: number, top: number, height: number, colours: string[]): string {
  return Array.from({ length: count }, (_, index) =>
    drawCircle(
      (index * 457) % 1200,
      top + ((index * index * 71) % height),
      6 + (index % 4) * 2,
      colours[index % colours.length]!,
    ),
  ).join('');
}

function drawRoom(wallColour: string, floorColour: string, windowSvg: string): string {
  return `${fillBelow(0, wallColour)}${fillBelow(590, '#FFFDF6')}${fillBelow(616, floorColour)}
    <svg x="620" y="90" width="400" height="380">${windowSvg}</svg>
    <path d="M620 90h400v380h-400zM820 90v380M620 280h400M594 474h452" fill="none" stroke="#FFFDF6"
      stroke-width="20" stroke-linejoin="round" stroke-linecap="round"/>
    ${drawPath('M170 540c-90 -50 -110 -130 -96 -190c70 30 100 110 96 190z', '#7FB596')}
    ${drawPath('M172 540c-46 -110 -30 -210 16 -270c40 80 30 190 -16 270z', '#5F9C7C')}
    ${drawPath('M174 540c6 -80 50 -140 116 -160c2 70 -40 132 -116 160z', '#93C5A6')}
    ${drawPath('M104 530h136l-18 126h-100z', '#DE9A7C')}`;
}

const DAYLIGHT = fillBelow(0, '#CFE3FF') + drawCircle(300, 96, 62, '#FFE69A') + drawCloud(20, 320);
const SUNBEAM =
  drawPath('M630 484h380l-30 190h-600z', '#FFF7D6', 0.35) +
  drawPath('M380 674h600l-40 176h-760z', '#FFF1BF', 0.85);

function drawHills(
  skyColour: string,
  farColour: string,
  nearColour: string,
  leafColour: string,
): string {
  return `${fillBelow(0, skyColour)}${drawCircle(250, 200, 96, '#FFE69A')}${drawCloud(270, 280)}${drawCloud(640, 150)}
    ${drawPath('M0 540q260 -150 560 -20t640 -50v430h-1200z', farColour)}
    ${drawPath('M984 660l10 -290h32l12 290z', '#96705A')}
    ${drawCircle(1010, 270, 124, leafColour)}${drawCircle(912, 360, 82, leafColour)}${drawCircle(1104, 360, 88, leafColour)}
    ${drawPath('M0 660q420 -110 1200 -20v260h-1200z', nearColour)}`;
}

export const SCENES = {
  window: { background: drawRoom('#FBEBD0', '#E7C59C', DAYLIGHT) + SUNBEAM },
  sunroom: { background: drawRoom('#E6DEF5', '#CDBFE3', DAYLIGHT) + SUNBEAM },
  evening: {
    background: `${drawRoom('#8B93C9', '#6F74A8', fillBelow(0, '#2D3768') + scatterDots(26, 0, 380, ['#7D88C4']) + drawCircle(290, 100, 50, '#FFF2C6'))}
      <rect x="220" y="690" width="760" height="140" rx="70" fill="#F3D9B1"/>`,
  },
  laundry: {
    background: `${drawRoom('#DDEEE6', '#E7D3B5', DAYLIGHT)}<rect x="250" y="660" width="700" height="130" rx="60" fill="white"/>`,
    foreground: `${drawPath('M250 770h700l-40 130h-620z', '#C99B62')}<rect x="230" y="756" width="740" height="40" rx="20" fill="#DDB27A"/>
      ${drawPath('M690 752h170v100q-85 24 -170 0z', '#AAC4F5')}`,
  },
  shoebox: {
    background: drawRoom('#FCE3DC', '#E7C59C', DAYLIGHT),
    foreground: `${drawPath('M390 620h420v190h-420z', '#8CA9FF')}${drawPath('M390 620h420l34 56h-488z', '#AAC4F5')}
      <rect x="540" y="714" width="120" height="54" rx="8" fill="#FFF8DE"/>`,
  },
  garden: {
    background:
      drawHills('#DCEBFF', '#BFE0C4', '#9CCFA5', '#7FB596') +
      scatterDots(34, 690, 200, ['white', '#FFE69A', '#F7C6D0']),
  },
  autumn: {
    background:
      drawHills('#FDEBD3', '#EBCB94', '#C9C48A', '#E8925A') +
      scatterDots(40, 680, 210, ['#E8925A', '#C96A45', '#F4C766']),
  },
  snow: {
    background:
      drawHills('#C9D6F2', '#E6ECFA', '#F8FAFF', '#EEF3FD') + scatterDots(60, 0, 640, ['white']),
  },
  seaside: {
    background: `${fillBelow(0, '#DCEBFF')}${drawCircle(930, 220, 104, '#FFE69A')}${drawCloud(140, 220)}${drawCloud(760, 300)}${fillBelow(420, '#8FC1E8')}
      ${drawPath('M0 590q150 -50 300 -10t300 0t300 0t300 -20v340h-1200z', 'white')}
      ${drawPath('M0 620q150 -44 300 -10t300 0t300 0t300 -16v306h-1200z', '#F6DFAE')}
      ${drawCircle(300, 760, 40, '#E9806E')}`,
  },
} satisfies Record<string, Scene>;
