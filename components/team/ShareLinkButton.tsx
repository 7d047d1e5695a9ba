import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAppContext } from '@/contexts/AppContext';
import { useFestival } from '@/hooks/festival/useFestivalView';
import { useJoinUrl } from '@/hooks/team/useJoinUrl';
import { useAction } from '@/hooks/useAction';

export function ShareLinkButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { adapters } = useAppContext();
  const festival = useFestival();
  const url = useJoinUrl(code);
  const shareLink = useAction(() =>
    adapters.shareText(`${t('team.codes.shareMessage', { festival: festival.name })}\n${url}`),
  );
  return <Button icon="share-outline" label={t('team.codes.share')} isDisabled={url === null} onPress={shareLink} />;
}
