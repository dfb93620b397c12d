import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CONNECTION_APPEARANCES } from '../../components/appearances';
import { Pill } from '../../components/Pill';
import { selectConnectionStatus } from '../../store/connection';
import { caseloadApi } from '../../store/endpoints/caseload';
import { useAppSelector } from '../../store/hooks';

const selectCaseloadQuery = caseloadApi.endpoints.getCaseload.select();

export function ConnectionPill() {
  const { t } = useTranslation();
  const socketStatus = useAppSelector(selectConnectionStatus);
  const hasFetchFailed = useAppSelector((state) => selectCaseloadQuery(state).isError);
  // After a failed fetch the rows may be stale, although the socket is open.
  const status = socketStatus === 'live' && hasFetchFailed ? 'offline' : socketStatus;
  return (
    <View role="status">
      <Pill {...CONNECTION_APPEARANCES[status]} label={t(`connection.${status}`)} />
    </View>
  );
}
