import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Polygon, Rect } from 'react-native-svg';

import type { Preferences } from '@/infrastructure/preferences/preferences.slice';
import { type Theme, themes } from '@/styles/theme';

const WIDTH = 96;
const HEIGHT = 124;

function ConversationDrawing({ colors }: { colors: Theme['colors'] }) {
  return (
    <>
      <Rect width={WIDTH} height={HEIGHT} fill={colors.groupedBackground} />
      <Rect width={WIDTH} height={26} fill={colors.surface} />
      <Circle cx={15} cy={14} r={6} fill={colors.primaryFill} />
      <Rect x={26} y={11.5} width={38} height={5} rx={2.5} fill={colors.mutedText} />
      <Rect x={9} y={35} width={52} height={17} rx={7} fill={colors.border} />
      <Rect x={31} y={57} width={56} height={17} rx={7} fill={colors.primaryFill} />
      <Rect x={9} y={79} width={38} height={17} rx={7} fill={colors.border} />
      <Rect y={104} width={WIDTH} height={20} fill={colors.surface} />
      <Rect x={9} y={109} width={62} height={10} rx={5} fill={colors.inputBackground} />
      <Circle cx={82} cy={114} r={5} fill={colors.primaryFill} />
    </>
  );
}

/** A miniature conversation in the theme's colours. The system theme is half light and half dark. */
export function ThemePreview({ theme }: { theme: Preferences['theme'] }) {
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMid slice">
        <ConversationDrawing colors={themes[theme === 'dark' ? 'dark' : 'light'].colors} />
        {theme === 'system' && (
          <>
            <Defs>
              <ClipPath id="darkHalf">
                <Polygon points={`${WIDTH},0 ${WIDTH},${HEIGHT} 0,${HEIGHT}`} />
              </ClipPath>
            </Defs>
            <G clipPath="url(#darkHalf)">
              <ConversationDrawing colors={themes.dark.colors} />
            </G>
          </>
        )}
      </Svg>
    </View>
  );
}
