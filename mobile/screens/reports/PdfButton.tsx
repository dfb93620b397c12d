import type { ReportHeader } from '@keenwell/domain/api/reports';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { exportPdf } from '../../services/files/files';

export function PdfButton({ report }: { report: ReportHeader }) {
  const { t } = useTranslation();
  const { dataClient } = useServices();
  const download = useAction(async () => {
    const content = await dataClient.sendRequest<Uint8Array<ArrayBuffer>>({
      path: `/reports/${report.id}/pdf`,
      isBinary: true,
    });
    await exportPdf(`keenwell-report-${report.periodEnd}.pdf`, content);
  });
  return (
    <>
      <ErrorBanner error={download.error} />
      <Button
        variant="secondary"
        icon="download"
        label={t(Platform.OS === 'web' ? 'reports.downloadPdf' : 'reports.sharePdf')}
        isBusy={download.isRunning}
        onPress={download.run}
      />
    </>
  );
}
