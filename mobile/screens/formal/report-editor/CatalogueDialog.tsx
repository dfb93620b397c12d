import { normalizeText } from '@keenwell/domain/normalization';
import { ACTIVITY_KEYS, type ActivityKey, CATALOGUE } from '@keenwell/domain/reports/catalogue';
import {
  formatActivityFrequency,
  getActivityGoal,
  type PersonalMeans,
} from '@keenwell/domain/reports/targets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/forms/TextField';
import { Column, Row } from '../../../components/Layout';
import { LinkRow } from '../../../components/LinkRow';
import { Caption, Text } from '../../../components/Text';
import { ActivityCaution } from '../../reports/ActivityCaution';

interface Props {
  means: PersonalMeans;
  excludedKeys: readonly (ActivityKey | null | undefined)[];
  onSelect: (key: ActivityKey) => void;
  onClose: () => void;
}

export function CatalogueDialog({ means, excludedKeys, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const listFlagNames = (key: ActivityKey) =>
    CATALOGUE[key].flags.map((flag) => t(`flags.${flag}.name`)).join(', ');
  const matchesSearch = (key: ActivityKey) =>
    normalizeText(`${t(`activities.${key}.title`)} ${listFlagNames(key)}`).includes(
      normalizeText(searchText),
    );
  const keys = ACTIVITY_KEYS.filter((key) => !excludedKeys.includes(key) && matchesSearch(key));

  function selectActivity(key: ActivityKey) {
    onSelect(key);
    onClose();
  }

  return (
    <Dialog title={t('editor.catalogue')} onClose={onClose}>
      <Row gap="tiny" style={styles.search}>
        <Column isFlexible>
          <TextField label={t('editor.searchCatalogue')} value={searchText} onChangeText={setSearchText} />
        </Column>
        <IconButton icon="close" label={t('common.cancel')} onPress={onClose} />
      </Row>
      {keys.length === 0 && <Text color="secondary">{t('editor.noActivityFound')}</Text>}
      <Column gap="none">
        {keys.map((key) => (
          <LinkRow key={key} onPress={() => selectActivity(key)}>
            <Column isFlexible gap="none">
              <Text isBold>{t(`activities.${key}.title`)}</Text>
              <Caption>{`${formatActivityFrequency(key, getActivityGoal(key, means))} · ${listFlagNames(key)}`}</Caption>
              <Caption>{t('editor.basis', { basis: t(`activities.${key}.basis`) })}</Caption>
              <ActivityCaution activityKey={key} />
            </Column>
          </LinkRow>
        ))}
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({ search: { alignItems: 'flex-end' } });
