import type {ReactElement} from 'react';
import {Typography, type TypographyProps} from '../Typography';

interface RichTextProps extends TypographyProps {
  /** Translated text, with emphasis between `<b>` and `</b>`. */
  children: string;
  emphasis: Pick<TypographyProps, 'color' | 'weight'>;
}

export function RichText({
  children,
  emphasis,
  ...props
}: RichTextProps): ReactElement {
  return (
    <Typography {...props}>
      {children.split(/<\/?b>/).map((text, index) =>
        index % 2 === 0 ? (
          text
        ) : (
          <Typography key={index} variant={props.variant} {...emphasis}>
            {text}
          </Typography>
        ),
      )}
    </Typography>
  );
}
