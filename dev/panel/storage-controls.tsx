import { useState, type ReactElement } from 'react';

import { Chip } from '@/shared/ui/chip';
import type { DevEnvironment } from '@dev/dev-environment';
import { SAMPLE_NAMES, storeSampleData, type SampleName } from '@dev/sample-data/sample-data';

import { PanelSection } from './panel-section';

interface StorageControlsProps {
  environment: DevEnvironment;
  onRestart: () => void;
}

export function StorageControls({ environment, onRestart }: StorageControlsProps): ReactElement {
  const { services, faults } = environment;
  const [isDiskFull, setIsDiskFull] = useState(faults.isDiskFull);

  function toggleFullDisk(): void {
    Object.assign(faults, { isDiskFull: !isDiskFull });
    setIsDiskFull(!isDiskFull);
  }

  async function loadSample(sampleName: SampleName): Promise<void> {
    Object.assign(faults, { isDiskFull: false });
    await storeSampleData(sampleName, services);
    onRestart();
  }

  return (
    <>
      <PanelSection title="Replace all data with a sample">
        {SAMPLE_NAMES.map((name) => (
          <Chip key={name} label={`Load ${name}`} onPress={() => void loadSample(name)} />
        ))}
      </PanelSection>
      <PanelSection title="Storage">
        <Chip
          role="checkbox"
          label="Disk is full"
          isSelected={isDiskFull}
          onPress={toggleFullDisk}
        />
        <Chip label="Restart the app" onPress={onRestart} />
      </PanelSection>
    </>
  );
}
