import regularFont from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium/AtkinsonHyperlegibleNext_500Medium.ttf';
import boldFont from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf';
import { fonts } from '../theme';

export const FONT_ASSETS = { [fonts.regular]: regularFont, [fonts.bold]: boldFont };
