import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONNECTION_APPEARANCES } from '../../components/appearances';
import { Pill } from '../../components/Pill';
import { selectConnectionStatus } from '../../store/connection';
import { useAppSelector } from '../../store/hooks';

export function ConnectionPill() {
  const { t } = useTranslation();
  const status = useAppSelector(selectConnectionStatus);
  return (
    <View role="status">
      <Pill {...CONNECTION_APPEARANCES[status]} label={t(`connection.${status}`)} />
    </View>
  );
}
