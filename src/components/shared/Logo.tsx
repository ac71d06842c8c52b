import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';

export function Logo() {
  return (
    <Row gap="md">
      <Svg width={44} height={44} viewBox="0 0 44 44">
        <Rect width={44} height={44} rx={12} fill={colors.brand} />
        <Path
          d="M26.5 27.5c-4.4-3.9-6.7-7.3-6.7-10.6a6.7 6.7 0 0 1 13.4 0c0 3.3-2.3 6.7-6.7 10.6ZM12 32.5h15"
          fill="none"
          stroke={colors.textInverse}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={26.5} cy={17} r={2.2} fill={colors.textInverse} />
        <Circle cx={12} cy={32.5} r={2.8} fill={colors.textInverse} />
      </Svg>
      <AppText variant="title">Dropline</AppText>
    </Row>
  );
}
