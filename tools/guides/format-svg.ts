import type { PathShape, Picture, TextShape } from '@village-planner/catalog/guides';

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function formatPath(path: PathShape): string {
  const { d, fill, fillOpacity = 1, stroke, strokeWidth, strokeDasharray = 'none' } = path;
  return `<path d="${d}" fill="${fill}" fill-opacity="${fillOpacity}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"/>`;
}

export function formatText({ text, x, y, fill, fontSize }: TextShape): string {
  return `<text x="${x}" y="${y}" fill="${fill}" font-size="${fontSize}" font-family="Inter, sans-serif" font-weight="600" text-anchor="middle">${escapeXml(text)}</text>`;
}

/** Formats `picture` as a nested SVG element with its top left corner at the origin. */
export function formatPicture({ width, height, background, paths, texts }: Picture): string {
  return [
    `<svg width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round">`,
    `<rect width="${width}" height="${height}"  fill="${background}"/>`,
    ...paths.map(formatPath),
    ...texts.map(formatText),
    '</svg>',
  ].join('');
}
