import { LEAF_PATH } from '@keenwell/domain/brand';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, colors } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';

export function Wordmark({ color = 'band' }: { color?: ColorName }) {
  const { t } = useTranslation();
  return (
    <Row gap="small">
      <Svg aria-hidden width={30} height={30} viewBox="0 0 24 24">
        <Path d={LEAF_PATH} fill={colors[color]} />
      </Svg>
      <Text variant="heading" color={color}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}
