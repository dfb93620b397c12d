import type { CaseloadRow } from '@keenwell/domain/api/caseload';
import { isReportDue, needsAttention } from '@keenwell/domain/tracking/triage';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from '../../../components/Button';
import { useInputStyle } from '../../../components/forms/Field';
import { Row } from '../../../components/Layout';
import { HeaderBand } from '../../../components/ScreenHeader';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, layout, radii, spacing } from '../../../theme';
import { ConnectionPill } from '../ConnectionPill';

export const CASELOAD_FILTERS = { attention: needsAttention, reportDue: isReportDue, all: () => true };
export type CaseloadFilter = keyof typeof CASELOAD_FILTERS;

interface Props {
  rows: readonly CaseloadRow[];
  filter: CaseloadFilter;
  onFilterChange: (filter: CaseloadFilter) => void;
  /** `null` while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (text: string | null) => void;
}

export function CaseloadHeader({ rows, filter, onFilterChange, searchText, onSearchTextChange }: Props) {
  const { t } = useTranslation();
  const inputStyle = useInputStyle(undefined);
  const countRows = (name: CaseloadFilter) => rows.filter(CASELOAD_FILTERS[name]).length;
  const isSearching = searchText !== null;
  return (
    <HeaderBand>
      <Row gap="tiny" style={styles.titleRow}>
        <Row canWrap isFlexible gap="small" style={styles.title}>
          <Text variant="title" color="inverse" headingLevel={1}>
            {t('titles.FormalHome')}
          </Text>
          <ConnectionPill />
        </Row>
        {rows.length > 0 && (
          <IconButton
            color="inverse"
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'caseload.closeSearch' : 'common.search')}
            onPress={() => onSearchTextChange(isSearching ? null : '')}
          />
        )}
      </Row>
      {isSearching && (
        <TextInput
          autoFocus
          autoCorrect={false}
          inputMode="search"
          aria-label={t('caseload.search')}
          placeholder={t('caseload.search')}
          placeholderTextColor={colors.secondary}
          value={searchText}
          onChangeText={onSearchTextChange}
          style={inputStyle}
        />
      )}
      {rows.length > 0 && !isSearching && (
        <>
          <Text color="inverse">
            {t('caseload.attentionSummary', { count: countRows('attention'), total: rows.length })}
          </Text>
          <Row canWrap role="radiogroup" aria-label={t('caseload.filter')} style={styles.filters}>
            {(Object.keys(CASELOAD_FILTERS) as CaseloadFilter[]).map((name) => (
              <Touchable
                key={name}
                role="radio"
                aria-checked={name === filter}
                onPress={() => onFilterChange(name)}
                style={[styles.filter, name === filter && styles.selectedFilter]}
              >
                <Caption isBold color={name === filter ? 'band' : 'inverse'}>
                  {t(`caseload.filters.${name}`, { total: countRows(name) })}
                </Caption>
              </Touchable>
            ))}
          </Row>
        </>
      )}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: layout.minTarget, marginBottom: -spacing.small },
  title: { justifyContent: 'space-between' },
  filters: { rowGap: 6, columnGap: 6 },
  filter: {
    flexGrow: 1,
    minHeight: layout.minTarget,
    minWidth: layout.minTarget,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inverse,
    borderRadius: radii.pill,
  },
  selectedFilter: { backgroundColor: colors.inverse },
});
