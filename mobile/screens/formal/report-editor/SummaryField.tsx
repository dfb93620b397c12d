import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/forms/Field';
import { Heading } from '../../../components/Text';
import { useSizes } from '../../../hooks/useSizes';
import RichTextEditor from './RichTextEditor';
import type { DraftControl } from './types';

export function SummaryField({ control }: { control: DraftControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'summary' });
  const fontSize = useSizes().font.body * useWindowDimensions().fontScale;
  return (
    <Card>
      <Heading>{t('editor.labels.summary')}</Heading>
      <RichTextEditor
        loadHtml={() => Promise.resolve(field.value)}
        fontSize={fontSize}
        labels={t('editor.labels', { returnObjects: true })}
        onChange={field.onChange}
        dom={{ useExpoDOMWebView: false, matchContents: true, scrollEnabled: false, textZoom: 100 }}
      />
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}
