import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';

const SECTIONS = ['purpose', 'stored', 'access', 'health', 'deletion', 'credits'] as const;

export function About() {
  const { t } = useTranslation();
  return (
    <Screen title={t('titles.About')}>
      {SECTIONS.map((section) => (
        <Card key={section}>
          <Heading>{t(`about.${section}.title`)}</Heading>
          <Text>{t(`about.${section}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
