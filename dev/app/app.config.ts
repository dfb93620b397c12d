import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import appConfig from '../../mobile/app.config';

// Asset paths are relative to the project root, which is this directory.
export default JSON.parse(
  JSON.stringify(appConfig).replaceAll('./assets/', '../../mobile/assets/'),
) as ExpoConfig;
