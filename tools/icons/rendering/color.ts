/** sRGB channels from 0 to 255. */
export type Rgb = readonly [red: number, green: number, blue: number];

export function parseHexColor(hexColor: string): Rgb {
  const bytes = Buffer.from(hexColor.slice(1), 'hex');
  return [bytes.readUInt8(0), bytes.readUInt8(1), bytes.readUInt8(2)];
}

export function formatHexColor(color: Rgb): string {
  return `#${Buffer.from(Uint8ClampedArray.from(color)).toString('hex')}`;
}

export function mapChannels(getChannel: (channel: 0 | 1 | 2) => number): Rgb {
  return [getChannel(0), getChannel(1), getChannel(2)];
}

export function mixColors(from: Rgb, to: Rgb, ratio: number): Rgb {
  return mapChannels((channel) => from[channel] + (to[channel] - from[channel]) * ratio);
}

export function scaleColor(color: Rgb, factor: number): Rgb {
  return mapChannels((channel) => Math.min(255, color[channel] * factor));
}
