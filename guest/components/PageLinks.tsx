import type { LegalLinks } from '@wimpel/domain/accounts/profileSchemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { TextLink } from '@/components/ui/TextLink';
import { SPACING } from '@/constants/theme';
import { useTexts } from '../hooks/useTexts';
import { useGuestStore } from '../stores/guestStore';

function toggleLanguage(): void {
  useGuestStore.setState(({ language }) => ({ language: language === 'de' ? 'en' : 'de' }));
}

export function PageLinks({ legalLinks }: { legalLinks?: LegalLinks }): ReactElement {
  const texts = useTexts();
  const { privacyPolicyUrl, imprintUrl } = legalLinks ?? {};
  return (
    <Row wraps role="contentinfo" gap="section" justify="center" style={styles.links}>
      <TextLink label={texts.otherLanguage} onPress={toggleLanguage} />
      {privacyPolicyUrl && <TextLink label={texts.privacyPolicy} onPress={() => location.assign(privacyPolicyUrl)} />}
      {imprintUrl && <TextLink label={texts.imprint} onPress={() => location.assign(imprintUrl)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { padding: SPACING.section },
});
