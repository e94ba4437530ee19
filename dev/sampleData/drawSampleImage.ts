import type { Area } from '@/domain/records/fields';

import { toDataUri } from '../fakes/createFakePhotoFiles';

const FACE_SHAPES = `
<path d="M62 190C50 90 96 48 150 48s100 42 88 142c-2 40 6 80 14 108H48c8-28 16-68 14-108z" fill="#4a342b"/>
<path d="M118 270v46c-10 22-70 24-100 56l-8 28h280l-8-28c-30-32-90-34-100-56v-46z" fill="#d9a485"/>
<path d="M118 280c18 26 46 26 64 0v22c-20 22-44 22-64 0z" fill="#c48c6e" opacity=".7"/>
<path d="M78 176c0-62 28-92 72-92s72 30 72 92c0 66-34 122-72 122s-72-56-72-122z" fill="url(#skin)"/>
<path d="M74 180C68 104 100 70 150 70s82 34 76 110c-8-44-34-74-76-86-42 12-68 42-76 86z" fill="#4a342b"/>
<g fill="none" stroke-linecap="round">
<path d="M98 162q18-11 38-3M164 159q20-8 38 3" stroke="#4a342b" stroke-width="4"/>
<path d="M102 184q16 11 32 0M166 184q16 11 32 0" stroke="#4a342b" stroke-width="2.5"/>
<path d="M144 192q-2 20-7 28 13 11 26 0" stroke="#bd8465" stroke-width="2"/></g>
<path d="M126 252q14-11 24-5 10-6 24 5-24 24-48 0z" fill="#bd6a62"/>
<path d="M127 252q23 6 46 0" fill="none" stroke="#96504a" stroke-width="1.5"/>`;

const FACE_MARKS = `
<circle cx="108" cy="220" r="28" fill="url(#flush)"/><circle cx="192" cy="220" r="28" fill="url(#flush)"/>
<path d="M118 126q32-8 64 0M114 138q36-8 72 0M146 150v16M154 150v16M128 230q-10 10-11 26M172 230q10 10 11 26" fill="none" stroke="#b07658" stroke-width="1.4" stroke-linecap="round"/>
<g fill="#b65f52"><circle cx="104" cy="214" r="2"/><circle cx="113" cy="227" r="1.6"/><circle cx="100" cy="229" r="1.4"/><circle cx="194" cy="216" r="1.8"/><circle cx="189" cy="231" r="1.4"/><circle cx="160" cy="278" r="1.6"/></g>`;

function drawFace(markOpacity: number): string {
  return `${FACE_SHAPES}<g opacity="${markOpacity}">${FACE_MARKS}</g>`;
}

function drawTorso(waistGain: number): string {
  const waist = 46 + waistGain * 20;
  const half = `<path d="M1 0h-24v26c-8 16-58 14-72 40-12 24-16 130-20 230h24c6-60 12-120 24-166 4 30 ${67 - waist} 50 ${67 - waist} 86 0 34 ${waist - 74} 56 ${waist - 74} 100l6 84H1z" fill="#e2b092"/>
<path d="M1 112c-22 0-40-14-44-62h-12c2 36-4 56-13 80l5 40H1zM1 272h-68c-10 34-7 70-2 98H1z" fill="#33415c"/>`;
  return `<g transform="translate(150)">${half}<g transform="scale(-1 1)">${half}</g><ellipse cy="240" rx="2" ry="4" fill="#bd8465"/></g>`;
}

/** A 3:4 SVG portrait of `area`. As `progress` goes from 0 to 1, the skin clears and the waist narrows. */
export function drawSampleImage(area: Area, progress: number): Uint8Array {
  const remainder = Number((1 - progress).toFixed(2));
  const figures: Record<Area, string> = {
    face: drawFace(remainder),
    neck: `<g transform="translate(-105 -300) scale(1.7)">${drawFace(remainder)}</g>`,
    body: drawTorso(remainder),
    systemic: drawTorso(remainder),
  };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 300 400"><defs>
<radialGradient id="skin" cy=".42" r=".65"><stop stop-color="#f1c9ae"/><stop offset="1" stop-color="#dfab8c"/></radialGradient>
<radialGradient id="flush"><stop stop-color="#d4604f" stop-opacity=".6"/><stop offset="1" stop-color="#d4604f" stop-opacity="0"/></radialGradient></defs>
<rect width="300" height="400" fill="#dfe8f3"/><rect width="300" height="400" fill="#b4c0d3" opacity="${remainder}"/>${figures[area]}</svg>`;
  return new TextEncoder().encode(svg);
}

export function drawSampleImageUri(area: Area, progress: number): string {
  return toDataUri(drawSampleImage(area, progress));
}
