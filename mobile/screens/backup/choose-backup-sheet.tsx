import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useFormatTime } from '@/screens/backup/use-format-time';
import type { SnapshotMetadata } from '@/services/backup/api';

type Props = { snapshots: SnapshotMetadata[]; onChoose: (snapshot: SnapshotMetadata) => void };

export function ChooseBackupSheet({ snapshots, onChoose }: Props): ReactElement {
  const closeOverlay = useCloseOverlay();
  const formatTime = useFormatTime();
  return (
    <Sheet title="Choose a backup" subtitle="You'll see what it holds first">
      <RowGroup>
        {snapshots.map((snapshot, index) => (
          <Row
            key={snapshot.revision}
            title={formatTime(Date.parse(snapshot.created_at))}
            subtitle={snapshot.replaced_by_conflict && 'Replaced by a restore or another phone'}
            leading={<Icon name={index === 0 ? 'cloud-done-outline' : 'time-outline'} size={22} />}
            trailing={index === 0 && <Badge label="Latest" color="success" />}
            onPress={() => {
              closeOverlay();
              onChoose(snapshot);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
