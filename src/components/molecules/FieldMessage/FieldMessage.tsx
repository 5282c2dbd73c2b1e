import type {ReactElement} from 'react';
import {AlertText} from '@components/atoms/AlertText';
import {Typography} from '@components/atoms/Typography';

interface FieldMessageProps {
  errorMessage: string | null;
  /** Shown when there is no error. */
  hint?: string | null;
}

export function FieldMessage({
  errorMessage,
  hint,
}: FieldMessageProps): ReactElement | null {
  if (errorMessage) {
    return (
      <AlertText variant="small" weight="medium" color="loss">
        {errorMessage}
      </AlertText>
    );
  }
  return hint ? (
    <Typography variant="small" color="textMuted">
      {hint}
    </Typography>
  ) : null;
}
