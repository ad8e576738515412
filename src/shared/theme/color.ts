type RgbChannels = [red: number, green: number, blue: number];

/** Parses `hexColor`, which has the form #RRGGBB. */
export function getRgbChannels(hexColor: string): RgbChannels {
  const parseChannel = (offset: number): number => parseInt(hexColor.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${getRgbChannels(hexColor).join(', ')}, ${opacity})`;
}
