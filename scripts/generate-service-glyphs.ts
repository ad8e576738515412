// Copies the glyphs that the service catalog uses from Simple Icons (https://simpleicons.org,
// CC0 1.0), so that the bundle does not carry the whole set. The brands own their trademarks.
import { writeFileSync } from 'node:fs';

import { selectServiceGlyphs } from './service-glyph-selection';

const OUTPUT_PATH = 'src/shared/ui/service-glyphs.json';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(selectServiceGlyphs(), null, 2)}\n`);
