import type {ReactElement} from 'react';
import {Icon} from '@components/atoms/Icon';
import {Tile} from '@components/atoms/Tile';
import type {IconName} from '@constants/icons';
import {tones, type Tone} from '@constants/theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
}: IconTileProps): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} color={tones[tone].foreground} size={size * 0.42} />
    </Tile>
  );
}
