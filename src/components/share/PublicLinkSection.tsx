import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { Section } from '@/src/components/Section';
import { Toggle } from '@/src/components/Toggle';
import { useUserId } from '@/src/lib/account/session';
import { copyLink } from '@/src/lib/copyText';
import { canShareLink, shareLink } from '@/src/lib/device/shareLink';
import { reportError } from '@/src/lib/errorReporting';
import { publishMapEndpoint, unpublishMapEndpoint } from '@/src/lib/model/api/sharing';
import type { MapInfo } from '@/src/lib/model/mapInfo';
import { showToast } from '@/src/lib/overlays/toasts';
import { useServices } from '@/src/lib/services/services';
import { useSharingMutation } from '@/src/lib/sharing/useSharingMutation';

const EXPOSURE_NOTE =
  'Anyone with the link sees the title, topics, connections and slides. Notes, links, tasks, files and members stay private.';

function PublishToggle({ map }: { map: MapInfo }): ReactElement {
  const publish = useSharingMutation(publishMapEndpoint);
  const unpublish = useSharingMutation(unpublishMapEndpoint, 'Unpublished. The link no longer works.');
  const isBusy = publish.isPending || unpublish.isPending;
  return (
    <View style={styles.toggle}>
      <Toggle
        label="Published"
        value={map.isPublished}
        disabled={isBusy}
        onChange={(isPublished) => (isPublished ? publish : unpublish).mutate({ mapId: map.id })}
      />
      {isBusy && (
        <ActivityIndicator aria-label="Saving" color={colors.textPrimary} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

function showLinkFailure(verb: string, error: unknown): void {
  reportError(error);
  showToast(`Couldn't ${verb} the link. Try again.`, { tone: 'error' });
}

function PublicLinkRow({ slug, title }: { slug: string; title: string }): ReactElement {
  const url = `${useServices().config.webUrl}/p/${slug}`;
  return (
    <ListRow
      title="Copy link"
      tone="accent"
      leading={<Icon name="link-outline" tone="accent" />}
      onPress={() => void copyLink(url)}
      action={
        <View style={styles.linkActions}>
          <IconButton
            icon="open-outline"
            iconSize={22}
            label="Open link"
            onPress={() => Linking.openURL(url).catch((error) => showLinkFailure('open', error))}
          />
          {canShareLink() && (
            <IconButton
              icon="share-outline"
              iconSize={22}
              label="Share link"
              onPress={() => shareLink(url, title).catch((error) => showLinkFailure('share', error))}
            />
          )}
        </View>
      }
    />
  );
}

/** Other members see the section only while the map is public, and cannot change that. */
export function PublicLinkSection({ map }: { map: MapInfo }): ReactElement | null {
  const isOwner = map.ownerId === useUserId();
  if (!isOwner && !map.isPublished) return null;
  return (
    <Section title="Public link">
      <Card>
        <ListRow title="Published" action={isOwner && <PublishToggle map={map} />}>
          <AppText variant="caption" tone="secondary">
            {EXPOSURE_NOTE}
          </AppText>
        </ListRow>
        {map.publicSlug !== null && <PublicLinkRow slug={map.publicSlug} title={map.title} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  toggle: { marginHorizontal: spacing.sm },
  linkActions: { flexDirection: 'row' },
});
