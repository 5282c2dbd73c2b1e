import type {ReactElement} from 'react';
import {Typography, type TypographyProps} from '@components/atoms/Typography';

/** Ignores the system's text size, so that every user shares the same picture. */
export function CardTypography(props: TypographyProps): ReactElement {
  return <Typography allowFontScaling={false} {...props} />;
}
