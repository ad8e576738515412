import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeFileService } from '@test/files/fake-file-service';
import { pressButton } from './controls';

export async function openBackupScreen() {
  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(/^Back up and restore/);
}

export async function pickBackupFile(files: FakeFileService, content: string | Uint8Array | null) {
  files.pickedContent = content;
  await pressButton(/^Choose (a|another) file$/);
}
