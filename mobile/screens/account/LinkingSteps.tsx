import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Heading, Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const STEPS = ['first', 'second', 'third'] as const;

export function LinkingSteps() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <Card>
      <Heading>{t('invite.howTitle')}</Heading>
      {STEPS.map((step, index) => (
        <Row key={step} style={styles.step}>
          <Text isBold color="action" style={styles.number}>
            {index + 1}
          </Text>
          <Text>{t(`invite.steps.${role === 'senior' ? 'senior' : 'caregiver'}.${step}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  number: { flexShrink: 0 },
});
