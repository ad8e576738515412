import type { ReactElement } from 'react';

import { AppText } from './app-text';

interface MonogramProps {
  name: string;
  tileSize: number;
  color: string;
}

const FONT_SCALE = 0.46;
const LINE_HEIGHT_SCALE = 0.62;

// Hermes has no Intl.Segmenter. This matches a flag, or one code point with its combining marks,
// skin tone, emoji tags and the further code points that zero-width joiners attach.
const FIRST_CHARACTER_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.)(?:\u200D.|\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}])*/u;

export function Monogram({ name, tileSize, color }: MonogramProps): ReactElement {
  const initial = FIRST_CHARACTER_PATTERN.exec(name.trim().toUpperCase())?.[0];

  return (
    <AppText
      weight="bold"
      // The tile has a fixed size.
      allowFontScaling={false}
      style={{
        color,
        fontSize: Math.round(tileSize * FONT_SCALE),
        lineHeight: Math.round(tileSize * LINE_HEIGHT_SCALE),
      }}
    >
      {initial}
    </AppText>
  );
}
