import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Banner, type BannerProps } from '@/components/ui/Banner';
import { useLayout } from '@/hooks/useLayout';

interface BannerStackProps {
  banners: BannerProps[];
}

function CollapsedBanners({ banners, mostUrgent }: BannerStackProps & { mostUrgent: BannerProps }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        {...mostUrgent}
        message={t('common.moreNotices', { count: banners.length - 1 })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('common.notices')}
          actions={banners.map(({ title, message, ...action }) => ({ ...action, label: title, description: message }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** On a short screen, several banners collapse into the most urgent one, which opens a list of all. */
export function BannerStack({ banners }: BannerStackProps): ReactElement {
  const { isShort } = useLayout();
  const mostUrgent = banners.find((banner) => banner.tone === 'red') ?? banners[0];
  if (isShort && mostUrgent && banners.length > 1)
    return <CollapsedBanners banners={banners} mostUrgent={mostUrgent} />;
  return (
    <>
      {banners.map((banner, index) => (
        <Banner key={index} {...banner} />
      ))}
    </>
  );
}
