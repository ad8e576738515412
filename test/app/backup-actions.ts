import type { FakeFileService } from '@test/files/fake-file-service';

import { pressButton } from './controls';
import { openSettings } from './settings-actions';

export async function openBackupScreen() {
  await openSettings(/^Back up and restore/);
}

export async function pickBackupFile(files: FakeFileService, content: string | Uint8Array | null) {
  files.pickedContent = content;
  await pressButton(/^Choose (a|another) file$/);
}
