import { CommonActions, useNavigation } from '@react-navigation/native';
import { parseJoinQuery } from '@wimpel/domain/team/joinLink';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';
import { InvitationScanner } from './InvitationScanner';
import { LinkedInvitation } from './LinkedInvitation';

/** Opened from Sign in, from Account or by a link, with or without a signed-in user. */
export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ code?: string; nodes?: string }>();
  const navigation = useNavigation();
  const { account, festivalId } = useSession();
  const [hasJoined, setHasJoined] = useState(false);

  // In an effect, because the festival's routes exist only once the new session has been rendered.
  useEffect(() => {
    if (hasJoined) navigation.dispatch(CommonActions.reset({ routes: [{ name: '(festival)' }] }));
  }, [hasJoined, navigation]);

  /** After a link there is no previous screen, and `/` exists only while a festival is open. */
  function leaveScreen(): void {
    if (router.canGoBack()) router.back();
    else if (account === null) router.replace('/auth/sign-in');
    else router.replace(festivalId === null ? '/festivals' : '/');
  }

  const content = params.code ? (
    <LinkedInvitation key={params.code} link={parseJoinQuery(params)} onJoined={() => setHasJoined(true)} />
  ) : (
    <InvitationScanner onJoined={() => setHasJoined(true)} />
  );
  return (
    <Screen title={t('join.title')} onBack={leaveScreen}>
      {!hasJoined && content}
    </Screen>
  );
}
