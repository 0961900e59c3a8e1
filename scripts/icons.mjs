// Draws every icon from one mark: a plain notebook, which tells an onlooker nothing.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { inRoot } from './lib/run.mjs';

const GREEN = '#23655F';
const MINT = '#86C9BE';
const PAPER = '#F7F5F0';
const MORNING = '#F2C14E';

/** @param {{ cover: string, sun?: string, scale: number }} look without `sun`, it is a hole */
const notebook = ({ cover, sun, scale }) => `
  <mask id="cuts">
    <rect width="100" height="100" fill="white"/>
    <path d="M36 20v60" stroke="black" stroke-width="2.4"/>
    <path d="M44 53h21M49 60h11" stroke="black" stroke-width="2.8" stroke-linecap="round"/>
    ${sun ? '' : '<path d="M45.5 48.5a9 9 0 0 1 18 0z"/>'}
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <rect x="28" y="22" width="44" height="56" rx="6.5" fill="${cover}" mask="url(#cuts)"/>
    <path d="M45.5 48.5a9 9 0 0 1 18 0z" fill="${sun ?? 'none'}"/>
  </g>`;

/** @param {number} radius */
const tile = (radius) =>
  `<rect width="100" height="100" rx="${radius}" fill="${GREEN}"/>` +
  notebook({ cover: PAPER, sun: MORNING, scale: 1.05 });

/** @type {[file: string, size: number, drawing: string][]} */
const ICONS = [
  ['assets/icon.png', 1024, tile(0)],
  // Android shows only the middle two thirds of these layers.
  ['assets/icon-foreground.png', 1024, notebook({ cover: PAPER, sun: MORNING, scale: 0.72 })],
  ['assets/icon-monochrome.png', 1024, notebook({ cover: 'white', scale: 0.72 })],
  ['assets/notification.png', 96, notebook({ cover: 'white', scale: 1.55 })],
  ['assets/splash.png', 512, notebook({ cover: GREEN, sun: MORNING, scale: 1.2 })],
  ['assets/splash-dark.png', 512, notebook({ cover: MINT, scale: 1.2 })],
  ['public/icons/192.png', 192, tile(22)],
  ['public/icons/512.png', 512, tile(22)],
  ['public/icons/maskable.png', 512, tile(0)],
];

for (const [file, size, drawing] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${drawing}</svg>`;
  mkdirSync(path.dirname(inRoot(file)), { recursive: true });
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(inRoot(file));
}
