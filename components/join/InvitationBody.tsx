import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Gradient } from '@/components/ui/Gradient';
import { Column } from '@/components/ui/Layout';
import { Pennants } from '@/components/ui/Pennants';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ScannedInvitation } from '@/hooks/join/useJoinActions';

export interface JoinFormProps {
  invitation: ScannedInvitation;
  onJoined: () => void;
}

interface InvitationBodyProps {
  invitation: ScannedInvitation;
  action: ButtonProps;
  error?: unknown;
  children: ReactNode;
}

/** Shows where a code leads, above the fields and the button that use it. */
export function InvitationBody({ invitation, action, error, children }: InvitationBodyProps): ReactElement {
  const { t } = useTranslation();
  const role = invitation.kind === 'admin' ? 'admin' : invitation.role;
  return (
    <ScrollBody
      footer={
        <>
          <ErrorNotice error={error} />
          <Button {...action} />
        </>
      }
    >
      <Gradient variant="primary" style={styles.card}>
        <Pennants pennantWidth={34} />
        <Column gap="xs" align="flex-start" style={styles.content}>
          <Text role="heading" variant="amount" color="onPrimary">
            {invitation.festivalName}
          </Text>
          <Text color="onPrimary">{invitation.clubName}</Text>
          {role && (
            <View style={styles.role}>
              <Badge isLarge tone="blue" label={t(`common.roles.${role}`)} />
            </View>
          )}
        </Column>
      </Gradient>
      {children}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  content: { padding: SPACING.gutter },
  role: { marginTop: SPACING.sm },
});
