import type { Instant } from '@keenwell/domain/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDateTime } from '../i18n/dates';
import { IconButton } from './Button';
import { ConfirmDialog } from './Dialog';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';

interface Props {
  authorName: string;
  time: Instant;
  body: string;
  deleteTitle: string;
  /** Omitted when the user may not delete the text. */
  onDelete?: () => Promise<unknown>;
}

/** A care note or a comment. */
export function AuthoredText({ authorName, time, body, deleteTitle, onDelete }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row gap="none" style={styles.row}>
      <Column isFlexible gap="none">
        <Caption>{`${authorName} · ${formatDateTime(time)}`}</Caption>
        <Text>{body}</Text>
      </Column>
      {onDelete && (
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={t('common.delete')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {onDelete && isConfirming && (
        <ConfirmDialog
          title={deleteTitle}
          message={t('common.cannotUndo')}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
