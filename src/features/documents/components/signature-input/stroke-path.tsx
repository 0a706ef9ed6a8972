import { Path } from 'react-native-svg';

import { PEN_WIDTH } from '../../services/signature-strokes';

export function StrokePath({ path, color }: { path: string; color: string }) {
  return (
    <Path d={path} fill="none" stroke={color} strokeWidth={PEN_WIDTH} strokeLinecap="round" strokeLinejoin="round" />
  );
}
