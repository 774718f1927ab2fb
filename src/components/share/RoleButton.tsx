import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '@/constants/tokens';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import type { Role } from '@/src/lib/model/mapInfo';
import { memberRoleSchema, type MemberRole } from '@/src/lib/model/sharing/invitations';
import { ROLE_LABELS } from '@/src/lib/model/sharing/members';
import { showMenu, type MenuItem } from '@/src/lib/overlays/dialogs';

const ROLE_MENU_DETAILS: Record<MemberRole, Pick<MenuItem, 'icon' | 'caption'>> = {
  editor: { icon: 'create-outline', caption: 'Edits the map and can be given tasks' },
  viewer: { icon: 'eye-outline', caption: 'Reads and presents. Open tasks are unassigned' },
};

export function RoleLabel({ role }: { role: Role }): ReactElement {
  return (
    <AppText variant="caption" tone="secondary">
      {ROLE_LABELS[role]}
    </AppText>
  );
}

interface RoleButtonProps {
  personName: string;
  role: Role;
  busy: boolean;
  onChangeRole: (role: MemberRole) => void;
  /** Listed after the roles. */
  menuItems: MenuItem[];
}

/** Shows a person's role, and opens the owner's menu for that person. */
export function RoleButton({
  personName,
  role,
  busy,
  onChangeRole,
  menuItems,
}: RoleButtonProps): ReactElement {
  const roleItems = memberRoleSchema.options.map((option) => ({
    ...ROLE_MENU_DETAILS[option],
    label: ROLE_LABELS[option],
    selected: option === role,
    onPress: () => {
      if (option !== role) onChangeRole(option);
    },
  }));
  return (
    <Touchable
      aria-label={`${ROLE_LABELS[role]}: manage ${personName}`}
      aria-busy={busy}
      disabled={busy}
      onPress={() => showMenu({ title: personName, items: [...roleItems, ...menuItems] })}
      style={styles.button}
    >
      <RoleLabel role={role} />
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.textPrimary} />
      ) : (
        <Icon name="chevron-down" size={14} tone="secondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
