import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LIMITS } from '@/constants/limits';
import { colors } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { IconTile, ListRow } from '@/src/components/ListRow';
import { discardOverLimitMap } from '@/src/lib/mapSync/recoveredActions';
import { useSyncEngine } from '@/src/lib/mapSync/syncContext';
import type { MapInfo } from '@/src/lib/model/mapInfo';

import { RecoveredActions, RecoveredBlock } from './RecoveredBlock';

/** A map that was made on this device and that the server refused for the plan's limit. */
export function OverLimitMapCard({ map }: { map: MapInfo }): ReactElement {
  const engine = useSyncEngine();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="hourglass-outline" color={colors.warning} />}
        title={map.title}
        caption="Waiting for room in your plan"
        chevron
        onPress={() => router.navigate({ pathname: '/map/[id]', params: { id: map.id } })}
      />
      <RecoveredBlock>
        <AppText tone="secondary">
          {`Basic holds ${LIMITS.basicMapCount} maps. This one is safe on this device, and joins My Maps as soon as you delete another map or upgrade.`}
        </AppText>
        <RecoveredActions>
          <Button label="See plans" variant="outline" size="pill" onPress={() => router.navigate('/plans')} />
          <Button
            label="Discard"
            variant="dangerLink"
            size="pill"
            onPress={() => void discardOverLimitMap(engine, map)}
          />
        </RecoveredActions>
      </RecoveredBlock>
    </Card>
  );
}
