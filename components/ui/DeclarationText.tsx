import type { Language } from '@wimpel/domain/accounts/authSchemas';
import type { DeclaredSubstances } from '@wimpel/domain/allergens/declaration';
import { describeDeclaration } from '@wimpel/domain/allergens/describeDeclaration';
import type { ReactElement } from 'react';
import { Text } from './Text';

interface DeclarationTextProps {
  /** `null` if not recorded. */
  declaration: DeclaredSubstances | null;
  language: Language;
  variant?: 'caption' | 'body';
}

/** An article's allergens and additives in words. */
export function DeclarationText({ declaration, language, variant = 'caption' }: DeclarationTextProps): ReactElement {
  return (
    <Text variant={variant} weight={declaration ? 'regular' : 'semibold'} color={declaration ? 'muted' : 'amber'}>
      {describeDeclaration(declaration, language).join('\n')}
    </Text>
  );
}
